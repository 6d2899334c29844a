import { type Decimals, formatMm } from '../bend/format';

import { type BoundsMm, type Label, PRIORITY } from './drawing';

export function createWidthLabel(bounds: BoundsMm, decimals: Decimals, rowOffset = 0): Label {
  const { leftMm, bottomMm, widthMm } = bounds;
  return {
    role: 'note',
    text: formatMm(widthMm, decimals),
    anchor: [leftMm + widthMm / 2, bottomMm],
    side: 'below',
    priority: PRIORITY.dimension,
    rowOffset,
    dimension: [
      [leftMm, bottomMm],
      [leftMm + widthMm, bottomMm],
    ],
  };
}

export function createHeightLabel(bounds: BoundsMm, decimals: Decimals): Label {
  const { leftMm, bottomMm, widthMm, heightMm } = bounds;
  const rightMm = leftMm + widthMm;
  return {
    role: 'note',
    text: formatMm(heightMm, decimals),
    anchor: [rightMm, bottomMm + heightMm / 2],
    side: 'right',
    priority: PRIORITY.dimension,
    isRotated: true,
    dimension: [
      [rightMm, bottomMm],
      [rightMm, bottomMm + heightMm],
    ],
  };
}
