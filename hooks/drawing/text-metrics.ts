import { TEXT_PRESETS, type TextPreset } from '@/constants/theme';

/** Advance widths of IBM Plex Sans. Digits are exact and letters are rounded up. */
const ADVANCE_EM = { thin: 0.32, narrow: 0.47, normal: 0.6, wide: 0.9 };

function getAdvanceEm(character: string): number {
  if (' .,:il'.includes(character)) return ADVANCE_EM.thin;
  if ('°frt'.includes(character)) return ADVANCE_EM.narrow;
  return 'mwMW'.includes(character) ? ADVANCE_EM.wide : ADVANCE_EM.normal;
}

interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

export function getFontStyle(preset: TextPreset, textScale: number): FontStyle {
  const { font, sizePx, linePx, maxScale } = TEXT_PRESETS[preset];
  const scale = Math.min(textScale, maxScale);
  return { fontFamily: font, fontSize: sizePx * scale, lineHeight: Math.ceil(linePx * scale) };
}

/** Synchronous, unlike `onLayout`, so dependent layouts are correct on the first frame. */
export function measureTextWidthPx(text: string, preset: TextPreset, textScale: number): number {
  const widthEm = [...text].reduce((sum, character) => sum + getAdvanceEm(character), 0);
  return Math.ceil(widthEm * getFontStyle(preset, textScale).fontSize);
}
