import { Share } from 'react-native';

import { writePngFile } from './png-file';
import type { ShareSheet } from './services';

export const shareSheet: ShareSheet = {
  supportsText: true,
  async shareContent(content) {
    const url = writePngFile(content);
    await Share.share({ message: content.text, url }, { subject: content.title });
  },
};
