import { DIVISIONS, MARKING_TOLERANCE_MM } from '@/constants/limits';

import type { BendResult } from './calculate';
import { type Decimals, formatBoundMm } from './format';
import type { Divisions } from './schema';

/** The largest gap between the true cut and straight lines joining the marks. */
export function markingErrorMm(
  { bend, cut }: BendResult,
  divisions: Divisions = bend.divisions,
): number {
  // The gap is widest in the first space, where the curve runs parallel to its chord.
  const stepRad = (2 * Math.PI) / divisions;
  const chordSlope = (1 - Math.cos(stepRad)) / stepRad;
  return cut.swingMm * (chordSlope * Math.asin(chordSlope) + Math.sqrt(1 - chordSlope ** 2) - 1);
}

/** What to do when the marks are too far apart, or nothing when they are close enough. */
export function divisionsAdvice(result: BendResult, decimals: Decimals): string | undefined {
  const isEnough = (divisions: Divisions): boolean =>
    markingErrorMm(result, divisions) <= MARKING_TOLERANCE_MM;
  if (isEnough(result.bend.divisions)) return undefined;

  const fewest = DIVISIONS.find(isEnough);
  return fewest
    ? `Use ${fewest} divisions to get within ${formatBoundMm(markingErrorMm(result, fewest), decimals)}.`
    : `No count gets within ${MARKING_TOLERANCE_MM} mm, so join the marks with a bent strip.`;
}
