const LIGHT_COLORS = {
  background: '#F1F3F4',
  surface: '#FFFFFF',
  track: '#DFE4E8',
  divider: '#D8DEE3',
  outline: '#7B8794',
  scrim: '#0F151B99',
  text: '#14202B',
  secondaryText: '#475563',
  accent: '#1849A9',
  onAccent: '#FFFFFF',
  highlight: '#E1EBFC',
  onHighlight: '#123A8A',
  warning: '#FDF1D3',
  onWarning: '#654200',
  error: '#AE2116',
  errorContainer: '#FDE7E4',
  plate: '#E3E9EE',
  selectedPlate: '#A9C4F2',
  cut: '#C2410C',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#0F151B',
  surface: '#1A232C',
  track: '#27333E',
  divider: '#303C47',
  outline: '#7F8D9A',
  scrim: '#000000B3',
  text: '#EEF2F5',
  secondaryText: '#AAB6C2',
  accent: '#8DB4FF',
  onAccent: '#0F151B',
  highlight: '#1F3254',
  onHighlight: '#C5D9FF',
  warning: '#3A2E10',
  onWarning: '#FBDC94',
  error: '#FF9E94',
  errorContainer: '#42201D',
  plate: '#2A3641',
  selectedPlate: '#3A5C9C',
  cut: '#FF9A5C',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** IBM Plex Sans has tabular digits, so right-aligned numbers align on the decimal point. */
export const FONTS = { regular: 'IBMPlexSans-Regular', bold: 'IBMPlexSans-SemiBold' } as const;

/** `maxScale` is the upper bound on the system font scale for that preset. */
export const TEXT_PRESETS = {
  display: { sizePx: 48, linePx: 54, font: FONTS.bold, maxScale: 1.35 },
  title: { sizePx: 20, linePx: 26, font: FONTS.bold, maxScale: 1.5 },
  figure: { sizePx: 20, linePx: 26, font: FONTS.bold, maxScale: 2 },
  secondaryFigure: { sizePx: 20, linePx: 26, font: FONTS.regular, maxScale: 2 },
  strong: { sizePx: 16, linePx: 22, font: FONTS.bold, maxScale: 2 },
  body: { sizePx: 16, linePx: 22, font: FONTS.regular, maxScale: 2 },
  control: { sizePx: 15, linePx: 19, font: FONTS.bold, maxScale: 1.5 },
  detail: { sizePx: 14, linePx: 20, font: FONTS.regular, maxScale: 2 },
  strongDetail: { sizePx: 14, linePx: 20, font: FONTS.bold, maxScale: 2 },
  caption: { sizePx: 13, linePx: 16, font: FONTS.regular, maxScale: 2 },
  drawing: { sizePx: 12, linePx: 16, font: FONTS.regular, maxScale: 1.5 },
  drawingFigure: { sizePx: 14, linePx: 18, font: FONTS.bold, maxScale: 1.5 },
} as const;

export type TextPreset = keyof typeof TEXT_PRESETS;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { sm: 8, md: 12, lg: 16 } as const;

export const TOUCH_TARGET_PX = 48;
export const PRESSED_OPACITY = 0.6;

/** Maximum width of a single column of text or fields on a tablet. */
export const MAX_CONTENT_WIDTH_PX = 640;
