import type { Drawing } from './drawing';
import { fitToWidth } from './fit';
import { type BoxPx, clampValue, type SizePx } from './projection';

/** Spaces 96 divisions about 45 px apart on a 320 px screen. */
export const MAX_ZOOM_SCALE = 16;

const MIN_HEIGHT_PX = 60;
const MAX_HEIGHT_TO_WIDTH_RATIO = 0.7;

export interface Zoom {
  scale: number;
  /** Fraction of the pattern's width that is left of the viewport, from 0 to 1. */
  offset: number;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, offset: 0 };

/** The largest frame whose labels all fit on `canvas`. */
export function getViewport(drawing: Drawing, canvas: SizePx, textScale: number): BoxPx {
  const heightRange = { minPx: canvas.heightPx, maxPx: canvas.heightPx };
  const layout = fitToWidth(drawing, canvas.widthPx, heightRange, textScale);
  const marginsPx = layout.canvas.heightPx - layout.frame.heightPx;
  return { ...layout.frame, heightPx: Math.max(canvas.heightPx - marginsPx, MIN_HEIGHT_PX) };
}

/** The height is capped at the viewport's, so ordinates and line numbers are visible at any scale. */
export function getZoomedFrame(viewport: BoxPx, { scale, offset }: Zoom): BoxPx {
  const widthPx = viewport.widthPx * scale;
  const heightPx = Math.min(widthPx * MAX_HEIGHT_TO_WIDTH_RATIO, viewport.heightPx);
  return {
    leftPx: viewport.leftPx - offset * widthPx,
    topPx: viewport.topPx + (viewport.heightPx - heightPx) / 2,
    widthPx,
    heightPx,
  };
}

export function getMaxOffset(scale: number): number {
  return 1 - 1 / scale;
}

/** Moves the pattern right by `distance` viewport widths, clamped so that it covers the viewport. */
export function applyPan({ scale, offset }: Zoom, distance: number): Zoom {
  return { scale, offset: clampValue(offset - distance / scale, 0, getMaxOffset(scale)) };
}

/** Multiplies the scale by `factor` about `focalPoint`, a fraction of the viewport's width. */
export function applyScale({ scale, offset }: Zoom, factor: number, focalPoint: number): Zoom {
  const focalOffset = offset + focalPoint / scale;
  const nextScale = clampValue(scale * factor, 1, MAX_ZOOM_SCALE);
  return applyPan({ scale: nextScale, offset: focalOffset }, focalPoint);
}
