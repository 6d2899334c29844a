import { memo, type ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { type MarkingRow, type OrdinateColumn, rowSentence } from '@/hooks/bend/marking-table';
import type { TableLayout } from '@/hooks/result/table-layout';
import { createThemedStyles } from '@/hooks/theme/use-theme';

import { CARD_PADDING_PX } from '../ui/card';
import { Touchable } from '../ui/touchable';

import { GridCells } from './grid-cells';
import { StackedCells } from './stacked-cells';

const SELECTION_BAR_PX = 4;

interface TableRowProps {
  row: MarkingRow;
  columns: OrdinateColumn[];
  layout: TableLayout;
  isSelected: boolean;
  onSelect: (line: number) => void;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export const TableRow = memo(function TableRow({
  row,
  columns,
  layout,
  isSelected,
  onSelect,
  onLayout,
}: TableRowProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onHighlight' : undefined;
  return (
    <Touchable
      testID={`line-${row.line}`}
      role="radio"
      aria-checked={isSelected}
      aria-label={rowSentence(row, columns)}
      onPress={() => onSelect(row.line)}
      onLayout={onLayout}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {layout.kind === 'grid' ? (
        <GridCells row={row} columns={columns} layout={layout} color={color} />
      ) : (
        <StackedCells row={row} columns={columns} color={color} />
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: CARD_PADDING_PX - SELECTION_BAR_PX,
    paddingRight: CARD_PADDING_PX,
    borderLeftWidth: SELECTION_BAR_PX,
    borderLeftColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  // Only colors change, so selecting a row does not lay out the table again.
  selectedRow: {
    borderLeftColor: colors.accent,
    backgroundColor: colors.highlight,
  },
}));
