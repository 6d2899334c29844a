import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import type { MarkingTable } from '@/hooks/bend/marking-table';
import type { TableLayout } from '@/hooks/result/table-layout';
import { createThemedStyles, TextScaleContext } from '@/hooks/theme/use-theme';

import { TableRow } from './table-row';

/** Fills a phone screen, and is the entire table at 12 divisions. */
const INITIAL_ROW_COUNT = 13;

interface TableBodyProps {
  table: MarkingTable;
  layout: TableLayout;
  selectedLine?: number;
  onSelectLine: (line: number) => void;
}

/** The selectable rows, followed by `children` as a footer. */
export function TableBody({
  table,
  layout,
  selectedLine,
  onSelectLine,
  children,
}: PropsWithChildren<TableBodyProps>): ReactNode {
  const styles = useStyles();
  // The remaining rows follow in a deferred render, so first paint is independent of the row count.
  const deferredTable = useDeferredValue<MarkingTable | null>(table, null);
  const rows = deferredTable === table ? table.rows : table.rows.slice(0, INITIAL_ROW_COUNT);

  return (
    <View style={styles.body}>
      <TextScaleContext value={layout.textScale}>
        <View role="radiogroup" aria-label="Marking lines">
          {rows.map((row) => (
            <TableRow
              key={row.line}
              row={row}
              columns={table.columns}
              layout={layout}
              isSelected={row.line === selectedLine}
              onSelect={onSelectLine}
            />
          ))}
        </View>
      </TextScaleContext>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: {
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
}));
