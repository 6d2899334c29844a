import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Three columns fit within the maximum capture width. */
export const IMAGE_COLUMN_PX = 440;

export function ImageRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

export function ImageColumn({
  span = 1,
  children,
}: PropsWithChildren<{ span?: number }>): ReactNode {
  return <View style={{ width: span * IMAGE_COLUMN_PX }}>{children}</View>;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap' } });
