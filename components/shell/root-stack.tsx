import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { useColors } from '@/hooks/theme/use-theme';

export function RootStack(): ReactNode {
  const { background } = useColors();
  const navigationTheme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <ThemeProvider value={navigationTheme}>
      {/* iOS 26 enables a full-screen back swipe by default, which conflicts with panning in zoom. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
    </ThemeProvider>
  );
}
