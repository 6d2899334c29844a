import { SPACE } from '@/constants/theme';

import type { HeightRange } from '../drawing/fit';
import type { ScreenSize } from '../theme/use-screen-size';

export const GUTTER_PX = SPACE.sm;

/** Below `fixedPx + scaledPx × textScale`, a sticky drawing would leave fewer than four rows. */
const STICKY_DRAWING_MIN_HEIGHT = { fixedPx: 300, scaledPx: 330 };

const PHONE_PATTERN_HEIGHT: HeightRange = { minPx: 96, maxPx: 120 };
const TABLET_PATTERN_HEIGHT: HeightRange = { minPx: 160, maxPx: 260 };

export interface ResultLayout {
  /** 'tall' and 'short' are single columns, with and without a sticky drawing. */
  mode: 'tall' | 'short' | 'twoColumn';
  columnWidthPx: number;
  patternHeight: HeightRange;
}

export function getResultLayout(screen: ScreenSize, textScale: number): ResultLayout {
  if (screen.isWide) {
    return {
      mode: 'twoColumn',
      columnWidthPx: (screen.widthPx - 3 * GUTTER_PX) / 2,
      patternHeight: screen.isLandscapePhone ? PHONE_PATTERN_HEIGHT : TABLET_PATTERN_HEIGHT,
    };
  }
  const { fixedPx, scaledPx } = STICKY_DRAWING_MIN_HEIGHT;
  return {
    mode: screen.heightPx >= fixedPx + scaledPx * textScale ? 'tall' : 'short',
    columnWidthPx: screen.widthPx - 2 * GUTTER_PX,
    patternHeight: PHONE_PATTERN_HEIGHT,
  };
}
