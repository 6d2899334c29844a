import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';

import type { Services } from './services';
import { shareSheet } from './share-sheet';

export const deviceServices: Services = {
  storage: AsyncStorage,
  async capturePng(view) {
    // Imported on first use to keep it out of startup.
    const { captureRef } = await import('react-native-view-shot');
    // Without `useRenderInContext`, iOS captures a large view as a blank image and reports success.
    return captureRef(view, { result: 'base64', useRenderInContext: true });
  },
  shareSheet,
  copyText: (text) => setStringAsync(text).catch(() => false),
};
