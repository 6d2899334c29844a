import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, SPACE, type TextPreset } from '@/constants/theme';

import { Text } from './text';

interface ValueRowProps {
  label: string;
  value: string;
  labelPreset?: TextPreset;
  valuePreset?: TextPreset;
  color?: ColorName;
  /** Applied to the value. */
  testID?: string;
}

/** A label and a right-aligned value, which wraps onto its own line if both do not fit. */
export function ValueRow({
  label,
  value,
  labelPreset,
  valuePreset = 'figure',
  color,
  testID,
}: ValueRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text preset={labelPreset} color={color} style={styles.label}>
        {label}
      </Text>
      <Text testID={testID} preset={valuePreset} color={color} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
