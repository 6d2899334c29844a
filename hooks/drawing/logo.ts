import type { Bend } from '../bend/schema';

/** The bend whose elevation is the app icon and the empty-state illustration. */
export const LOGO_BEND: Bend = {
  diameterMm: 200,
  diameterType: 'mean',
  bendRadiusMm: 260,
  pieces: 4,
  turnAngleDeg: 90,
  divisions: 12,
};
