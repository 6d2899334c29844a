import type { ReactNode } from 'react';
import { type GestureResponderEvent, StyleSheet } from 'react-native';

import { type ColorName, RADIUS, SPACE } from '@/constants/theme';
import { recordButtonPress } from '@/hooks/gestures/tap-through';
import { useColors } from '@/hooks/theme/use-theme';

import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { background: 'accent', border: 'accent', label: 'onAccent' },
  secondary: { background: 'surface', border: 'outline', label: 'accent' },
  destructive: { background: 'error', border: 'error', label: 'onAccent' },
  disabled: { background: 'track', border: 'track', label: 'secondaryText' },
} satisfies Record<string, Record<'background' | 'border' | 'label', ColorName>>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'destructive';
  disabled?: boolean;
  testID?: string;
}

export function Button({
  label,
  variant = 'secondary',
  onPress,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const palette = VARIANTS[props.disabled ? 'disabled' : variant];
  const colorStyle = {
    backgroundColor: colors[palette.background],
    borderColor: colors[palette.border],
  };

  function handlePress(event: GestureResponderEvent): void {
    recordButtonPress(event);
    onPress();
  }

  return (
    <Touchable onPress={handlePress} style={[styles.button, colorStyle]} {...props}>
      <Text preset="control" color={palette.label} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  label: { textAlign: 'center' },
});
