import type { BoundsMm, PathSegment, PointMm } from './drawing';

export interface SizePx {
  widthPx: number;
  heightPx: number;
}

/** Screen coordinates: the y axis points down. */
export interface BoxPx extends SizePx {
  leftPx: number;
  topPx: number;
}

/** A drawing's bounds map onto `frame`, and its labels are constrained to `canvas`. */
export interface DrawingLayout {
  canvas: SizePx;
  frame: BoxPx;
}

export type Projection = (point: PointMm) => [xPx: number, yPx: number];

/** Returns `max` if `min > max`. */
export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function createProjection(bounds: BoundsMm, frame: BoxPx): Projection {
  // `heightMm` underflows to 0 for the smallest valid `turnAngleDeg`.
  const heightMm = bounds.heightMm || 1;
  return ([xMm, yMm]) => [
    frame.leftPx + ((xMm - bounds.leftMm) / bounds.widthMm) * frame.widthPx,
    frame.topPx + (1 - (yMm - bounds.bottomMm) / heightMm) * frame.heightPx,
  ];
}

export function formatSvgPath(segments: PathSegment[], projectPoint: Projection): string {
  function formatPoint(point: PointMm): string {
    const [xPx, yPx] = projectPoint(point);
    return `${Math.round(xPx * 100) / 100} ${Math.round(yPx * 100) / 100}`;
  }
  return segments
    .map(({ command, points }) => command + points.map(formatPoint).join(' '))
    .join('');
}
