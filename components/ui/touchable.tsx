import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { PRESSED_OPACITY, TOUCH_TARGET_PX } from '@/constants/theme';
import { clearButtonPress, isTapThrough } from '@/hooks/gestures/tap-through';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  isInStickyHeader?: boolean;
}

// Android measures a sticky header at its unscrolled position, so any finger movement is treated
// as leaving the target and cancels the press (facebook/react-native#51763).
const STICKY_RETENTION_OFFSET = { top: 100_000, bottom: 100_000, left: 20, right: 20 };

/** A `Pressable` with the minimum touch target size, press feedback and tap-through protection. */
export function Touchable({
  style,
  isInStickyHeader,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      pressRetentionOffset={isInStickyHeader ? STICKY_RETENTION_OFFSET : undefined}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPress={(event) => {
        if (isTapThrough(event)) return;
        clearButtonPress();
        onPress?.(event);
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET_PX, minHeight: TOUCH_TARGET_PX },
  pressed: { opacity: PRESSED_OPACITY },
});
