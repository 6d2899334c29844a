import {
  DIAMETER_MM,
  MARKING_TOLERANCE_MM,
  MAX_BEND_RADIUS_MM,
  MAX_NAME_LENGTH,
  MAX_TURN_DEG,
  PIECES,
  STEEP_MITRE_DEG,
} from './limits';

export const RULES = {
  diameter: `Diameter must be from ${DIAMETER_MM.min} to ${DIAMETER_MM.max} mm`,
  radiusTooSmall: 'Radius must be at least half the diameter',
  radiusTooLarge: `Radius must be at most ${MAX_BEND_RADIUS_MM} mm`,
  pieces: `Type a whole number from ${PIECES.min} to ${PIECES.max}`,
  halfTurn: 'A 180° turn needs at least 3 pieces',
  angle: `Angle must be above 0° and at most ${MAX_TURN_DEG}°`,
  name: `Shorten the name to ${MAX_NAME_LENGTH} characters or fewer`,
} as const;

/** What to type, for a field whose text is not a number. */
export const PROMPTS = {
  diameterMm: 'Type the diameter in mm, such as 114.3 or 1200',
  bendRadiusMm: 'Type the radius in mm, such as 152.4 or 1800',
  pieces: RULES.pieces,
  turnAngleDeg: 'Type the angle in degrees, such as 90 or 22.5',
} as const;

export const TYPING_FAULTS = {
  negative: 'Leave out the minus sign.',
  fraction: 'Use a decimal, not a fraction.',
  grouped: 'Leave out spaces and thousands separators.',
} as const;

export const DIAMETER_TYPES = {
  mean: {
    option: 'Mean, for plate',
    label: 'Mean diameter',
    hint: 'Mean = outer diameter − plate thickness.',
    stock: 'plate',
    nestTitle: 'From one plate',
    radiusNote: 'At the end faces, at mid-thickness. The welds lie further out.',
  },
  outer: {
    option: 'Outer, for pipe',
    label: 'Outer diameter',
    hint: 'Outer, to mark directly on the pipe.',
    stock: 'pipe',
    nestTitle: 'From one length of pipe',
    radiusNote: 'At the end faces. The welds lie further out.',
  },
} as const;

export const TAB_TITLES = {
  end: 'End piece',
  middle: 'Middle piece',
  plate: 'Plate size',
} as const;

export const MEASURING_NOTES = {
  end: 'Measure each ordinate from the square edge.',
  middle: 'Mark “each side” both ways from the centreline. “Full length” is cut to cut.',
} as const;

export const MITRE_DATUM = 'from a square cut';
export const ALLOWANCE_NOTE = 'No cutting allowance included. Add your own.';
export const NOT_TO_SCALE = 'Height not to scale';
export const NO_MIDDLE_PIECES = 'No middle pieces';

export const WARNINGS = {
  throat:
    'The throat ordinate is 0: the radius is half the diameter, so the cuts meet at a point on the throat.',
  steep: `The mitre angle is over ${STEEP_MITRE_DEG}°. More pieces give a shorter cut.`,
  shallow: `Too shallow to mark: throat and back differ by under ${MARKING_TOLERANCE_MM} mm.`,
} as const;

export const SHARE_MESSAGES = {
  copied: 'Table copied',
  copyFailed: 'Could not copy the table. Try again.',
  imageOnly: 'Sharing the picture – table copied, ready to paste',
  unavailable: 'Sharing not available – table copied',
} as const;

export const READ_ERROR_MESSAGES = {
  jobs: {
    readFailed:
      'Could not read your saved jobs in full. They are left untouched: restart the app to try again. You can still calculate.',
    newerVersion:
      'Your jobs were saved by a newer Mitreline. They are left untouched: update the app to open them. You can still calculate.',
    corrupt:
      'Some saved data was damaged and has been set aside. Every job that could be read is listed, and saving works as usual.',
  },
  settings: {
    readFailed:
      'Could not read your settings, so the defaults apply. Restart the app to try again.',
    newerVersion: 'Your settings were saved by a newer Mitreline, so the defaults apply.',
    corrupt: 'Your settings were damaged and have been reset.',
  },
} as const;

export const NOT_SAVED = {
  result: 'Could not save – result shown unsaved',
  jobs: 'Could not save the latest changes to this list',
  settings: 'Could not save your settings',
} as const;

export const WRITE_ERROR_MESSAGES = {
  readOnly: 'Saving is off, to protect the saved data that could not be read.',
  tooLarge: 'Saved jobs have reached the 1 MB limit. Delete some to make room.',
  writeFailed: 'The phone’s storage may be full. Free some space, then try again.',
} as const;
