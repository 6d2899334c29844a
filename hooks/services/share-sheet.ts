import { shareAsync } from 'expo-sharing';

import { writePngFile } from './png-file';
import type { ShareSheet } from './services';

/** Android. expo-sharing sends one file and no text; React Native's `Share` sends only text. */
export const shareSheet: ShareSheet = {
  supportsText: false,
  async shareContent(content) {
    const uri = writePngFile(content);
    await shareAsync(uri, { mimeType: 'image/png', dialogTitle: content.title });
  },
};
