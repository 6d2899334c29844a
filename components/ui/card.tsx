import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/use-theme';

import { Text } from './text';

export const CARD_PADDING_PX = SPACE.md;

export function getCardContentWidthPx(cardWidthPx: number): number {
  return cardWidthPx - 2 * CARD_PADDING_PX;
}

export function Card({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {title && (
        <Text preset="strong" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACE.sm,
    padding: CARD_PADDING_PX,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
}));
