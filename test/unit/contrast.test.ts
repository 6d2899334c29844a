import { COLORS } from '@/constants/theme';

/** Relative luminance, as defined by WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((byte) => {
    const channel = parseInt(byte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('%s theme', (_, colors) => {
  // 7:1 for numbers that are marked on the plate, 4.5:1 for other text, 3:1 for lines.
  test.each([
    ['text', 'surface', 7],
    ['text', 'background', 7],
    ['onHighlight', 'highlight', 7],
    ['onAccent', 'accent', 7],
    ['secondaryText', 'surface', 7],
    ['text', 'plate', 4.5],
    ['cut', 'plate', 3],
    ['outline', 'surface', 3],
  ])('%s on %s has a contrast ratio of at least %d', (foreground, background, minRatio) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      minRatio,
    );
  });
});
