import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useSystemTextScale } from '@/hooks/theme/use-system-text-scale';
import { ColorSchemeContext, TextScaleContext } from '@/hooks/theme/use-theme';

export function SystemThemeProvider({ children }: PropsWithChildren): ReactNode {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const textScale = useSystemTextScale();

  // The native root view is visible during rotation and screen transitions.
  useEffect(() => {
    setBackgroundColorAsync(COLORS[colorScheme].background);
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <TextScaleContext value={textScale}>
        <StatusBar style="auto" />
        {children}
      </TextScaleContext>
    </ColorSchemeContext>
  );
}
