import { MAX_TURN_DEG } from '@/constants/limits';

import { toRadians } from './calculate';
import type { Bend } from './schema';

interface Checks {
  /** Absent on a 180° bend, whose end axes never cross. */
  centreToFaceMm?: number;
  throatRadiusMm: number;
  backRadiusMm: number;
}

/** What a tape should read on the tacked bend. */
export function bendChecks({ diameterMm, bendRadiusMm, turnAngleDeg }: Bend): Checks {
  const axesCross = turnAngleDeg < MAX_TURN_DEG;
  return {
    centreToFaceMm: axesCross ? bendRadiusMm * Math.tan(toRadians(turnAngleDeg / 2)) : undefined,
    throatRadiusMm: bendRadiusMm - diameterMm / 2,
    backRadiusMm: bendRadiusMm + diameterMm / 2,
  };
}
