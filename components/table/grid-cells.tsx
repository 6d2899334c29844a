import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import type { MarkingRow, OrdinateColumn } from '@/hooks/bend/marking-table';
import { getOrdinatePreset, type GridLayout, TABLE_PRESETS } from '@/hooks/result/table-layout';

import { Text } from '../ui/text';

interface GridCellsProps {
  row: MarkingRow;
  columns: OrdinateColumn[];
  layout: GridLayout;
  color?: ColorName;
}

/** A row's values on one line. The parent must have `flexDirection: 'row'`. */
export function GridCells({ row, columns, layout, color }: GridCellsProps): ReactNode {
  const [linePx, anglePx, alongPx, ...ordinatesPx] = layout.columnWidthsPx;
  return (
    <>
      <View style={{ width: linePx }}>
        <Text preset={TABLE_PRESETS.line} color={color}>
          {row.line}
        </Text>
        {row.name && (
          <Text preset={TABLE_PRESETS.lineName} color={color ?? 'secondaryText'}>
            {row.name}
          </Text>
        )}
      </View>
      <Text
        preset={TABLE_PRESETS.angle}
        color={color ?? 'secondaryText'}
        style={[styles.numeric, { width: anglePx }]}
      >
        {`${row.angle}°`}
      </Text>
      <Text
        testID="along"
        preset={TABLE_PRESETS.along}
        color={color}
        style={[styles.numeric, { width: alongPx }]}
      >
        {row.along}
      </Text>
      {columns.map(({ id }, index) => (
        <Text
          key={id}
          testID={id}
          preset={getOrdinatePreset(index)}
          color={color}
          style={[styles.numeric, { width: ordinatesPx[index] }]}
        >
          {row.ordinates[index]}
        </Text>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ numeric: { textAlign: 'right' } });
