import { DIAMETER_TYPES } from '@/constants/wording';

import { describeMarking, describePieces } from '../bend/describe';
import type { Decimals } from '../bend/format';
import { readTypedNumber } from '../bend/typed-number';

import type { BendForm, FormValues } from './use-bend-form';

/** Used in the hint until the `pieces` field is valid. */
const EXAMPLE_PIECE_COUNT = 4;

export function getHints(
  { values, errors, result }: BendForm,
  decimals: Decimals,
): Partial<Record<keyof FormValues, string>> {
  const pieceCount = errors.pieces ? EXAMPLE_PIECE_COUNT : readTypedNumber(values.pieces).value;
  return {
    diameterMm: DIAMETER_TYPES[values.diameterType].hint,
    bendRadiusMm: 'To the centreline of the pipe.',
    pieces: `${pieceCount} pieces = ${describePieces(pieceCount)}`,

    divisions: result
      ? describeMarking(result, decimals)
      : 'More lines follow the cut more closely.',
    name: 'Left blank, it is the date and time.',
  };
}
