import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, type Colors } from '@/constants/theme';

export const ColorSchemeContext = createContext<keyof typeof COLORS>('light');

/** The app applies the system font scale itself, so layouts can compute text widths in advance. */
export const TextScaleContext = createContext(1);

export function useColors(): Colors {
  return COLORS[use(ColorSchemeContext)];
}

export function useTextScale(): number {
  return use(TextScaleContext);
}

/** Builds one style sheet per color scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles(): Styles {
    return styleSheets[use(ColorSchemeContext)];
  };
}
