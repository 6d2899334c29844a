import type { BendResult } from '../bend/calculate';
import { type Decimals, formatFixed } from '../bend/format';
import { nestBend } from '../bend/nesting';

import { createCutCurve } from './cut-curve';
import { createPolyline, type Drawing, type Label, PRIORITY } from './drawing';
import { clampValue } from './projection';
import { createHeightLabel, createWidthLabel } from './size-labels';

/** Each number is anchored where its piece is widest: mid-plate if odd, the left edge if even. */
function createPieceLabels(result: BendResult, lengthMm: number): Label[] {
  const endInsetMm = result.endPlate.heightMm / 2;
  return Array.from({ length: result.bend.pieces }, (_, index) => {
    const pieceNumber = index + 1;
    const isOdd = pieceNumber % 2 === 1;
    const yMm = clampValue((index / result.joints) * lengthMm, endInsetMm, lengthMm - endInsetMm);
    return {
      role: 'name',
      text: String(pieceNumber),
      anchor: [isOdd ? result.circumferenceMm / 2 : 0, yMm],
      side: isOdd ? 'center' : 'right',
      priority: PRIORITY.name,
    };
  });
}

/** The single plate that yields every piece. Its starting edge is at y = 0. */
export function drawNest(result: BendResult, decimals: Decimals): Drawing {
  const { plate, datums } = nestBend(result);
  const { widthMm, heightMm } = plate;
  const bounds = { leftMm: 0, bottomMm: 0, ...plate };
  const border = createPolyline([0, 0], [widthMm, 0], [widthMm, heightMm], [0, heightMm], [0, 0]);

  const cuts = datums.flatMap(({ kind, fromStartMm: datumMm }) => [
    ...(kind === 'start' ? [] : createCutCurve(result, { datumMm, direction: -1 })),
    ...(kind === 'far' ? [] : createCutCurve(result, { datumMm, direction: 1 })),
  ]);
  const centrelines = datums
    .filter(({ kind }) => kind === 'centreline')
    .flatMap(({ fromStartMm }) => createPolyline([0, fromStartMm], [widthMm, fromStartMm]));

  const datumLabels = datums.map(({ fromStartMm }): Label => ({
    role: 'figure',
    text: formatFixed(fromStartMm, decimals),
    anchor: [0, fromStartMm],
    side: 'left',
    priority: PRIORITY.highlight,
  }));

  return {
    bounds,
    paths: [
      { role: 'plate', segments: border },
      { role: 'edge', segments: border },
      { role: 'centreline', segments: centrelines },
      { role: 'cut', segments: cuts },
    ],
    labels: [
      ...datumLabels,
      ...createPieceLabels(result, heightMm),
      createWidthLabel(bounds, decimals),
      createHeightLabel(bounds, decimals),
    ],
  };
}
