import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Text } from './text';

interface EmptyStateProps {
  heading: string;
  message: string;
  illustration?: ReactNode;
}

export function EmptyState({ heading, message, illustration }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {illustration}
      <Text preset="title" role="heading" style={styles.text}>
        {heading}
      </Text>
      <Text color="secondaryText" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.xl,
    paddingHorizontal: SPACE.sm,
  },
  text: { textAlign: 'center' },
});
