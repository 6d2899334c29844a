import { MARKING_TOLERANCE_MM, STEEP_MITRE_DEG } from '@/constants/limits';
import { WARNINGS } from '@/constants/wording';

import type { BendResult } from './calculate';

interface Warning {
  kind: keyof typeof WARNINGS;
  text: string;
}

/** What is unusual about a bend that can still be made. */
export function bendWarnings({ bend, mitreAngleDeg, cut }: BendResult): Warning[] {
  const kinds: Warning['kind'][] = [];
  if (bend.bendRadiusMm === bend.diameterMm / 2) kinds.push('throat');
  if (mitreAngleDeg > STEEP_MITRE_DEG) kinds.push('steep');
  if (2 * cut.swingMm < MARKING_TOLERANCE_MM) kinds.push('shallow');
  return kinds.map((kind) => ({ kind, text: WARNINGS[kind] }));
}
