import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName, TextPreset } from '@/constants/theme';
import { getFontStyle } from '@/hooks/drawing/text-metrics';
import { useOnscreenTestId } from '@/hooks/share/offscreen-context';
import { useColors, useTextScale } from '@/hooks/theme/use-theme';

interface TextProps extends NativeTextProps {
  preset?: TextPreset;
  color?: ColorName;
}

export function Text({
  preset = 'body',
  color = 'text',
  style,
  testID,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const fontStyle = getFontStyle(preset, useTextScale());
  const onscreenTestId = useOnscreenTestId(testID);
  return (
    <NativeText
      testID={onscreenTestId}
      // `fontStyle` already includes the system font scale.
      allowFontScaling={false}
      style={[fontStyle, { color: colors[color] }, style]}
      {...props}
    />
  );
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
