import { type ReactNode, use, useDeferredValue, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { MEASURING_NOTES } from '@/constants/wording';
import { BodyScrollContext } from '@/hooks/result/body-scroll-context';
import type { PieceView } from '@/hooks/result/use-piece-view';
import { createThemedStyles, TextScaleContext } from '@/hooks/theme/use-theme';

import { CARD_PADDING_PX } from '../ui/card';
import { Text } from '../ui/text';

import { MarkingNotes } from './marking-notes';
import { TableRow } from './table-row';

/** Fills a phone screen, and is the entire table at 12 divisions. */
const INITIAL_ROW_COUNT = 13;

interface TableBodyProps extends PieceView {
  selectedLine?: number;
  onSelectLine: (line: number) => void;
}

export function TableBody({
  pattern,
  table,
  tableLayout,
  selectedLine,
  onSelectLine,
}: TableBodyProps): ReactNode {
  const styles = useStyles();
  const scrollBodyTo = use(BodyScrollContext);
  // After a rotation or a tab change, the table remounts and scrolls back to the selected row.
  const [lineToRestore, setLineToRestore] = useState(selectedLine);
  // The remaining rows follow in a deferred render, so first paint is independent of the row count.
  const rowCount = useDeferredValue(table.rows.length, INITIAL_ROW_COUNT);

  function restoreScrollOffset({ nativeEvent }: LayoutChangeEvent): void {
    // `onLayout` can fire before the native scroll view has its new content size.
    requestAnimationFrame(() => scrollBodyTo?.(nativeEvent.layout.y));
    setLineToRestore(undefined);
  }

  return (
    <View style={styles.body}>
      <TextScaleContext value={tableLayout.textScale}>
        <View role="radiogroup" aria-label="Marking lines">
          {pattern.piece === 'middle' && (
            <Text preset="detail" style={styles.instruction}>
              {MEASURING_NOTES.middle}
            </Text>
          )}
          {table.rows.slice(0, rowCount).map((row) => (
            <TableRow
              key={row.line}
              row={row}
              columns={table.columns}
              layout={tableLayout}
              isSelected={row.line === selectedLine}
              onSelect={onSelectLine}
              onLayout={row.line === lineToRestore ? restoreScrollOffset : undefined}
            />
          ))}
        </View>
      </TextScaleContext>
      <MarkingNotes {...pattern} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: {
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  instruction: {
    paddingHorizontal: CARD_PADDING_PX,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
