import type { BendResult } from './calculate';
import { type Decimals, formatBoundMm, formatCount, formatExact, formatMm } from './format';
import { divisionsAdvice, markingErrorMm } from './marking-error';
import type { Bend } from './schema';

/** The diameter and bend radius, unrounded. */
export function describeSize(bend: Bend): string[] {
  return [
    `Ø${formatExact(bend.diameterMm)} mm ${bend.diameterType}`,
    `R${formatExact(bend.bendRadiusMm)} mm`,
  ];
}

export function describeTurn(bend: Bend): string[] {
  return [
    `${formatExact(bend.turnAngleDeg)}° turn`,
    `${bend.pieces} pieces`,
    `${bend.divisions} divisions`,
  ];
}

/** Spelt out because some shops count cuts, and some count only the middles. */
export function describePieces(pieces: number): string {
  const middles = pieces > 2 ? ` + ${formatCount(pieces - 2, 'middle')}` : '';
  return `2 ends${middles}, ${formatCount(pieces - 1, 'cut')}`;
}

export function describeMarking(result: BendResult, decimals: Decimals): string {
  const spacing = formatMm(result.lineSpacingMm, decimals);
  const error = formatBoundMm(markingErrorMm(result), decimals);
  const advice = divisionsAdvice(result, decimals) ?? '';
  return `Lines ${spacing} apart, within ${error} of the true cut. ${advice}`.trim();
}
