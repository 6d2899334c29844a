import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SizePx } from '../drawing/projection';

const WIDE_BREAKPOINT_PX = 560;
const SHORT_BREAKPOINT_PX = 480;

export interface ScreenSize extends SizePx {
  /** A tablet, or a phone in landscape. */
  isWide: boolean;
  isLandscapePhone: boolean;
}

/** The window size minus the safe-area insets. */
export function useScreenSize(): ScreenSize {
  const { width, height } = useWindowDimensions();
  const { left, right, top, bottom } = useSafeAreaInsets();
  const widthPx = width - left - right;
  const heightPx = height - top - bottom;
  const isWide = widthPx >= WIDE_BREAKPOINT_PX;
  return { widthPx, heightPx, isWide, isLandscapePhone: isWide && heightPx < SHORT_BREAKPOINT_PX };
}
