import { type Decimals, formatMm } from '../bend/format';

import { type BoundsMm, type Label, type PointMm, PRIORITY } from './drawing';

/** Dimensions of `bounds`: the width below it, offset by `widthRowOffset`, and the height at its right. */
export function createSizeLabels(
  bounds: BoundsMm,
  decimals: Decimals,
  widthRowOffset = 0,
): Label[] {
  const { leftMm, bottomMm, widthMm, heightMm } = bounds;
  const rightMm = leftMm + widthMm;
  const bottomRight: PointMm = [rightMm, bottomMm];
  return [
    {
      role: 'note',
      text: formatMm(widthMm, decimals),
      anchor: [leftMm + widthMm / 2, bottomMm],
      side: 'below',
      priority: PRIORITY.dimension,
      rowOffset: widthRowOffset,
      dimension: [[leftMm, bottomMm], bottomRight],
    },
    {
      role: 'note',
      text: formatMm(heightMm, decimals),
      anchor: [rightMm, bottomMm + heightMm / 2],
      side: 'right',
      priority: PRIORITY.dimension,
      isRotated: true,
      dimension: [bottomRight, [rightMm, bottomMm + heightMm]],
    },
  ];
}
