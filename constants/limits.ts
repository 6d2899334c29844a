export const DIAMETER_MM = { min: 10, max: 10_000 } as const;
export const MAX_BEND_RADIUS_MM = 100_000;
export const PIECES = { min: 2, max: 30 } as const;
export const MAX_TURN_DEG = 180;
export const DIVISIONS = [12, 24, 36, 48, 96] as const;

/** Counted in code points. */
export const MAX_NAME_LENGTH = 60;

export const STEEP_MITRE_DEG = 45;

/** The finest difference that a tape and a scriber can be trusted to mark. */
export const MARKING_TOLERANCE_MM = 1;

export const UNDO_WINDOW_MS = 5000;

/** Some Android phones will write a larger value, and can then never read it back. */
export const MAX_STORED_BYTES = 1_000_000;
