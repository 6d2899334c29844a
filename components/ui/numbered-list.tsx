import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Text } from './text';

export function NumberedList({ items }: { items: readonly string[] }): ReactNode {
  return items.map((item, index) => (
    <View key={item} accessible style={styles.item}>
      <Text preset="strong" color="accent">{`${index + 1}.`}</Text>
      <Text style={styles.text}>{item}</Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: SPACE.sm },
  text: { flex: 1 },
});
