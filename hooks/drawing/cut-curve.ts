import { type BendResult, ordinateAt } from '../bend/calculate';

import { createPolyline, type PathSegment, type PointMm } from './drawing';

/** Bounds the approximation error at about `cut.swingMm / 80000`. */
const ARC_COUNT = 24;

interface CutOptions {
  datumMm: number;
  /** Ordinates are measured up (1) or down (−1) from `datumMm`. */
  direction: 1 | -1;
  isRightToLeft?: boolean;
}

/** The unrolled cut, as cubic Hermite arcs: each matches the cut's value and slope at both ends. */
export function createCutCurve(
  { cut, circumferenceMm }: BendResult,
  { datumMm, direction, isRightToLeft }: CutOptions,
): PathSegment[] {
  const startRad = isRightToLeft ? 2 * Math.PI : 0;
  const arcRad = ((isRightToLeft ? -2 : 2) * Math.PI) / ARC_COUNT;

  function getTangentPoint(angleRad: number, offsetRad = 0): PointMm {
    const slope = cut.swingMm * Math.sin(angleRad);
    return [
      ((angleRad + offsetRad) / (2 * Math.PI)) * circumferenceMm,
      datumMm + direction * (ordinateAt(cut, angleRad) + offsetRad * slope),
    ];
  }

  const arcs = Array.from({ length: ARC_COUNT }, (_, index): PathSegment => {
    const fromRad = startRad + index * arcRad;
    const toRad = fromRad + arcRad;
    const controlPoints = [
      getTangentPoint(fromRad, arcRad / 3),
      getTangentPoint(toRad, -arcRad / 3),
    ];
    return { command: 'C', points: [...controlPoints, getTangentPoint(toRad)] };
  });
  return [...createPolyline(getTangentPoint(startRad)), ...arcs];
}
