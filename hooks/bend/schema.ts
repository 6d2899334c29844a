// Under Metro, zod's default entry point adds 500 kB and evaluates every locale at startup.
import { z } from 'zod/v3';

import {
  DIAMETER_MM,
  DIVISIONS,
  MAX_BEND_RADIUS_MM,
  MAX_TURN_DEG,
  PIECES,
} from '@/constants/limits';
import { RULES } from '@/constants/wording';

export type Divisions = (typeof DIVISIONS)[number];

export const divisionsSchema = z.custom<Divisions>((value) => DIVISIONS.includes(value));

export const bendFieldsSchema = z.object({
  diameterMm: z.number().min(DIAMETER_MM.min, RULES.diameter).max(DIAMETER_MM.max, RULES.diameter),
  diameterType: z.enum(['mean', 'outer']),
  bendRadiusMm: z
    .number()
    .positive(RULES.radiusTooSmall)
    .max(MAX_BEND_RADIUS_MM, RULES.radiusTooLarge),
  pieces: z.number().int(RULES.pieces).min(PIECES.min, RULES.pieces).max(PIECES.max, RULES.pieces),
  turnAngleDeg: z.number().positive(RULES.angle).max(MAX_TURN_DEG, RULES.angle),
  divisions: divisionsSchema,
});

export type Bend = z.infer<typeof bendFieldsSchema>;

export function checkCrossFieldRules(bend: Bend, context: z.RefinementCtx): void {
  // An out-of-range `diameterMm` is reported on that field only.
  if (bend.diameterMm <= DIAMETER_MM.max && bend.bendRadiusMm < bend.diameterMm / 2) {
    context.addIssue({ code: 'custom', path: ['bendRadiusMm'], message: RULES.radiusTooSmall });
  }
  // A 180° turn at one joint has a 90° mitre, and tan 90° is undefined.
  if (bend.pieces === PIECES.min && bend.turnAngleDeg === MAX_TURN_DEG) {
    context.addIssue({ code: 'custom', path: ['pieces'], message: RULES.halfTurn });
  }
}

export const bendSchema = bendFieldsSchema.superRefine(checkCrossFieldRules);
