import { DIAMETER_TYPES } from '@/constants/wording';

import type { BendResult } from './calculate';
import { type Decimals, formatCount, formatFixed } from './format';
import { nestBend, type NestDatum } from './nesting';

const DATUM_NAMES: Record<NestDatum['kind'], string> = {
  start: 'Starting edge',
  centreline: 'Centreline',
  far: 'Far edge',
};

export const DATUM_HEADS = ['Piece', 'Datum', 'Cuts before', 'From start mm'] as const;

export type DatumRow = [piece: number, name: string, cutsBefore: number, fromStart: string];

export function datumRows(result: BendResult, decimals: Decimals): DatumRow[] {
  return nestBend(result).datums.map(({ piece, kind, cutsBefore, fromStartMm }) => [
    piece,
    DATUM_NAMES[kind],
    cutsBefore,
    formatFixed(fromStartMm, decimals),
  ]);
}

/** How to mark this bend's nest, and how to allow for the cuts. */
export function nestSteps({ bend, joints }: BendResult): string[] {
  const { pieces, diameterType } = bend;
  const { stock } = DIAMETER_TYPES[diameterType];
  const rest = pieces > 3 ? 'The even pieces are what is left' : 'Piece 2 is what is left';
  const seam = stock === 'plate' ? ', with the seam at the back' : '';
  const lengthen = `Lengthen the ${stock} by ${formatCount(joints, 'cut width')}, and cut on the unmarked piece’s side.`;

  return [
    'Mark piece 1 from the starting edge, with the End piece table.',
    pieces > 3 && 'Mark each odd middle piece both ways from its centreline, with “each side”.',
    pieces % 2 === 1 && `Mark piece ${pieces} back from the far edge, with the End piece table.`,
    `${rest}${seam}.`,
    pieces > 2 &&
      'Cuts are shared, so an allowance added at the end corrects nothing. Move each datum on by one cut width for each cut before it.',
    lengthen,
  ].filter((step) => step !== false);
}
