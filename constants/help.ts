export interface Definition {
  term: string;
  text: string;
}

export const TERMS: Definition[] = [
  {
    term: 'Throat and back',
    text: 'The inside and the outside of the bend. Line 0 is on the throat.',
  },
  {
    term: 'Mitre angle, α',
    text: 'How far each cut leans from a square cut. The pipe turns by twice this at each joint: the segment angle.',
  },
  {
    term: 'Angle of turn, θ',
    text: 'How far the whole bend turns, from one end face to the other.',
  },
  {
    term: 'Bend radius, R',
    text: 'To the centreline of the pipe. If your drawing gives the throat radius, add half the diameter.',
  },
  {
    term: 'Total pieces, n',
    text: 'Both ends and all the middles. An end piece is half a middle piece.',
  },
  { term: 'Ordinate', text: 'The distance along a marking line, from the datum to the cut.' },
];

export const DIAMETER_GUIDANCE: Definition[] = [
  {
    term: 'Flat plate: mean',
    text: 'Plate keeps its length at mid-thickness when it is rolled. Mean diameter = outer diameter − plate thickness.',
  },
  { term: 'Pipe: outer', text: 'The tape goes round the outside, so enter the outer diameter.' },
  {
    term: 'Cladding: mean',
    text: 'Mean diameter = the pipe’s outer diameter + twice the insulation + the sheet’s thickness. Laps are extra.',
  },
];

export const MARKING_STEPS = [
  'Scribe the datum: a square edge for an end piece, a centreline for a middle piece.',
  'Hook the tape on line 0 and tick off every “along” figure. Stepping off the spacing lets errors add up.',
  'Square a line off the datum at each tick.',
  'Mark each line’s ordinate. On a middle piece, mark “each side” both ways from the centreline.',
  'Join the marks in a smooth curve, then add your own cutting allowance.',
  'On thick pipe, cut along the mitre plane, not square to the surface.',
];

export const FORMULAS: Definition[] = [
  { term: 'Segment angle', text: 'θ ÷ (n − 1)' },
  { term: 'Mitre angle, α', text: 'Segment angle ÷ 2' },
  { term: 'Plate width', text: 'π × D' },
  { term: 'Line spacing', text: 'Plate width ÷ divisions' },
  { term: 'End ordinate, at φ from the throat', text: '(R − D/2 × cos φ) × tan α' },
  { term: 'End plate height', text: '(R + D/2) × tan α' },
  { term: 'Middle piece', text: 'Full length and plate height are twice the end piece’s.' },
  { term: 'Nested length', text: '2 × (n − 1) × R × tan α' },
  { term: 'Centre to face', text: 'R × tan(θ/2)' },
];

export const SCOPE_NOTE = 'Mitreline gives geometry, not a pressure rating.';
