import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH_PX, SPACE } from '@/constants/theme';

/** A centred, scrolling column of content. */
export function ScrollColumn({ children }: PropsWithChildren): ReactNode {
  // Web only: `tabIndex` lets a keyboard scroll content that has no focusable child.
  return (
    <ScrollView tabIndex={0} contentContainerStyle={columnStyles.column}>
      {children}
    </ScrollView>
  );
}

export const columnStyles = StyleSheet.create({
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH_PX,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingBottom: SPACE.lg,
  },
});
