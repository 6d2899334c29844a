import { useState } from 'react';

const DEFAULT_FONT_SIZE_PX = 16;

/** react-native-web always reports `fontScale` as 1; browsers expose it as the root font size. */
export function useSystemTextScale(): number {
  const [fontSizePx] = useState(() =>
    parseFloat(getComputedStyle(document.documentElement).fontSize),
  );
  return fontSizePx / DEFAULT_FONT_SIZE_PX;
}
