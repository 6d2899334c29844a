import * as z from 'zod';

import {
  DIAMETER_MM,
  DIVISIONS,
  MAX_BEND_RADIUS_MM,
  MAX_TURN_DEG,
  PIECES,
} from '@/constants/limits';
import { RULES } from '@/constants/wording';

/** Runs a rule between fields as soon as those fields are valid, whatever the others hold. */
function onceValid(...fields: PropertyKey[]): (payload: z.core.ParsePayload) => boolean {
  return ({ issues }) => issues.every(({ path }) => path?.[0] && !fields.includes(path[0]));
}

export const divisionsSchema = z.literal(DIVISIONS);

/** The rules for a bend, whether it is typed into the form or read from storage. */
export const bendSchema = z
  .object({
    diameterMm: z.number(RULES.diameter).min(DIAMETER_MM.min).max(DIAMETER_MM.max),
    diameterType: z.enum(['mean', 'outer']),
    bendRadiusMm: z
      .number(RULES.radiusTooLarge)
      .positive(RULES.radiusTooSmall)
      .max(MAX_BEND_RADIUS_MM),
    pieces: z
      .number(RULES.pieces)
      .min(PIECES.min)
      .max(PIECES.max)
      // A failed `.int()` aborts the parse, which would hide the radius rule below.
      .refine(Number.isInteger, RULES.pieces),
    turnAngleDeg: z.number(RULES.angle).positive().max(MAX_TURN_DEG),
    divisions: divisionsSchema,
  })
  .refine((bend) => bend.bendRadiusMm >= bend.diameterMm / 2, {
    path: ['bendRadiusMm'],
    error: RULES.radiusTooSmall,
    when: onceValid('diameterMm', 'bendRadiusMm'),
  })
  // One joint cannot turn 180°: its cut would run along the pipe for ever (tan 90°).
  .refine((bend) => bend.pieces > PIECES.min || bend.turnAngleDeg < MAX_TURN_DEG, {
    path: ['pieces'],
    error: RULES.halfTurn,
    when: onceValid('pieces', 'turnAngleDeg'),
  });

export type Bend = z.infer<typeof bendSchema>;
export type Divisions = Bend['divisions'];
