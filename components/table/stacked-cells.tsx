import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, SPACE } from '@/constants/theme';
import { formatLineLabel, type MarkingRow, type OrdinateColumn } from '@/hooks/bend/marking-table';
import { getOrdinatePreset, TABLE_PRESETS } from '@/hooks/result/table-layout';

import { ValueRow } from '../ui/value-row';

interface StackedCellsProps {
  row: MarkingRow;
  columns: OrdinateColumn[];
  color?: ColorName;
}

/** A row's values, one labelled value per line, for widths that cannot fit a grid. */
export function StackedCells({ row, columns, color }: StackedCellsProps): ReactNode {
  return (
    <View style={styles.cells}>
      <ValueRow
        label={formatLineLabel(row)}
        labelPreset={TABLE_PRESETS.line}
        value={`${row.angle}°`}
        valuePreset={TABLE_PRESETS.angle}
        color={color}
      />
      <ValueRow
        testID="along"
        label="Along"
        value={row.along}
        valuePreset={TABLE_PRESETS.along}
        color={color}
      />
      {columns.map(({ id, title }, index) => (
        <ValueRow
          key={id}
          testID={id}
          label={title}
          value={row.ordinates[index]!}
          valuePreset={getOrdinatePreset(index)}
          color={color}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ cells: { flex: 1, paddingVertical: SPACE.sm } });
