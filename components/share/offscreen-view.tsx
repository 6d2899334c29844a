import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { OffscreenContext } from '@/hooks/share/offscreen-context';
import { ColorSchemeContext, TextScaleContext } from '@/hooks/theme/use-theme';

/** iOS captures a blank image above 4096 physical pixels, which is 1365 points at 3× density. */
const MAX_SIZE_PX = 1365;

interface OffscreenViewProps {
  /** Called once, after the view has been laid out and mounted. */
  onReady: (view: View) => void;
}

/** Renders `children` for capture: off screen, opaque, in the light theme at 100% text size. */
export function OffscreenView({
  onReady,
  children,
}: PropsWithChildren<OffscreenViewProps>): ReactNode {
  const viewRef = useRef<View>(null);
  const isLaidOutRef = useRef(false);

  function handleLayout(): void {
    if (isLaidOutRef.current) return;
    isLaidOutRef.current = true;
    // `onLayout` can fire before the native views are mounted, so capture waits for the next frame.
    requestAnimationFrame(() => viewRef.current && onReady(viewRef.current));
  }

  return (
    <View aria-hidden style={styles.offscreen}>
      <View ref={viewRef} collapsable={false} onLayout={handleLayout} style={styles.content}>
        <OffscreenContext value>
          <ColorSchemeContext value="light">
            <TextScaleContext value={1}>{children}</TextScaleContext>
          </ColorSchemeContext>
        </OffscreenContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offscreen: {
    position: 'absolute',
    top: 0,
    left: -2 * MAX_SIZE_PX,
    width: MAX_SIZE_PX,
    height: MAX_SIZE_PX,
    alignItems: 'flex-start',
  },
  content: { backgroundColor: COLORS.light.surface },
});
