import 'react-native-get-random-values';

import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentProps, type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { FONTS } from '@/constants/theme';
import type { Services } from '@/hooks/services/services';
import { ServicesContext } from '@/hooks/services/use-services';
import { type AppStore, openStore } from '@/hooks/store/store';

import { SystemThemeProvider } from './system-theme-provider';

SplashScreen.preventAutoHideAsync();

interface AppRootProps {
  routes: ComponentProps<typeof ExpoRoot>['context'];
  services: Services;
}

/** Renders nothing until fonts and stored state have loaded. `RootStack` then hides the splash. */
export function AppRoot({ routes, services }: AppRootProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    [FONTS.regular]: IBMPlexSans_400Regular,
    [FONTS.bold]: IBMPlexSans_600SemiBold,
  });
  const [store, setStore] = useState<AppStore>();
  // After a font error the app continues with the system font.
  const isReady = store !== undefined && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    openStore(services.storage).then(setStore);
  }, [services.storage]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <SystemThemeProvider>
          <ExpoRoot context={routes} />
        </SystemThemeProvider>
      </Provider>
    </ServicesContext>
  );
}
