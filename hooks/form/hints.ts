import { DIAMETER_TYPES } from '@/constants/wording';

import { describeMarking, describePieces } from '../bend/describe';
import type { Decimals } from '../bend/format';
import { readTypedNumber } from '../bend/typed-number';

import type { BendForm, FormValues } from './use-bend-form';

const EXAMPLE_PIECE_COUNT = 4;

function getPiecesHint(text: string, error?: string): string {
  const isBlank = text === '';
  if (error && !isBlank) return 'Count both ends and all the middles.';
  const pieceCount = isBlank ? EXAMPLE_PIECE_COUNT : readTypedNumber(text).value;
  return `${pieceCount} pieces = ${describePieces(pieceCount)}`;
}

export function getHints(
  { values, errors, result }: BendForm,
  decimals: Decimals,
): Partial<Record<keyof FormValues, string>> {
  return {
    diameterMm: DIAMETER_TYPES[values.diameterType].hint,
    bendRadiusMm: 'To the centreline of the pipe.',
    pieces: getPiecesHint(values.pieces, errors.pieces),

    divisions: result
      ? describeMarking(result, decimals)
      : 'More lines follow the cut more closely.',
    name: 'Left blank, it is the date and time.',
  };
}
