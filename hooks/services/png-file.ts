import { File, Paths } from 'expo-file-system';

import type { ShareContent } from './services';

/** Writes the PNG to the cache directory as `fileName`, and returns its URI. */
export function writePngFile({ pngBase64, fileName }: ShareContent): string {
  const file = new File(Paths.cache, fileName);
  file.write(pngBase64, { encoding: 'base64' });
  return file.uri;
}
