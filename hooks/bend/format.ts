/** The one place where figures are rounded: for the screen, the copied text and the picture. */

export type Decimals = 1 | 2;

/** Anything under a millionth of the last digit shown is floating-point noise. */
const NOISE_DIGITS = 6;
const ANGLE_DECIMALS = 3;
const AREA_DECIMALS = { usual: 3, most: 12 };

/** Rounds halves up. `toFixed` alone would round 341.24999999999994 down, and print exponents. */
export function formatFixed(value: number, decimals: number): string {
  const lastDigits = Number((Math.max(value, 0) * 10 ** decimals).toFixed(NOISE_DIGITS));
  const digits = BigInt(Math.round(lastDigits))
    .toString()
    .padStart(decimals + 1, '0');
  return decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

export function formatMm(lengthMm: number, decimals: Decimals): string {
  return `${formatFixed(lengthMm, decimals)} mm`;
}

/** A bound is never shown as zero, which would claim that the marks are exact. */
export function formatBoundMm(boundMm: number, decimals: Decimals): string {
  return formatMm(Math.max(boundMm, 10 ** -decimals), decimals);
}

/** One to three decimals, whatever the setting: an error in the mitre adds up at every joint. */
export function formatAngle(angleDeg: number): string {
  return `${formatFixed(angleDeg, ANGLE_DECIMALS).replace(/0{1,2}$/, '')}°`;
}

/** Three decimals, and more where that would read 0.000. */
export function formatArea(areaM2: number): string {
  for (let decimals = AREA_DECIMALS.usual; decimals <= AREA_DECIMALS.most; decimals += 1) {
    const text = formatFixed(areaM2, decimals);
    if (Number(text) > 0) return text;
  }
  return formatFixed(areaM2, AREA_DECIMALS.usual);
}

/** Unrounded, for echoing an input. */
export function formatExact(value: number): string {
  const [digits = '', exponent] = String(value).split('e-');
  return exponent ? `0.${'0'.repeat(Number(exponent) - 1)}${digits.replace('.', '')}` : digits;
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
