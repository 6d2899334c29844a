import type { Drawing } from './drawing';
import { getLabelBox } from './labels';
import { clampValue, createProjection, type DrawingLayout, type SizePx } from './projection';

/** At least half of the widest stroke. */
const MIN_MARGIN_PX = 2;

export interface FittedLayout extends DrawingLayout {
  isToScale: boolean;
}

export interface HeightRange {
  minPx: number;
  maxPx: number;
}

type MarginsPx = Record<'left' | 'right' | 'top' | 'bottom', number>;

/** Centres an unlabelled drawing in `canvas`, preserving its aspect ratio. */
export function fitToCanvas({ bounds }: Drawing, canvas: SizePx): DrawingLayout {
  const pxPerMm = Math.min(
    (canvas.widthPx - 2 * MIN_MARGIN_PX) / bounds.widthMm,
    (canvas.heightPx - 2 * MIN_MARGIN_PX) / bounds.heightMm,
  );
  const widthPx = bounds.widthMm * pxPerMm;
  const heightPx = bounds.heightMm * pxPerMm;
  const leftPx = (canvas.widthPx - widthPx) / 2;
  const topPx = (canvas.heightPx - heightPx) / 2;
  return { canvas, frame: { leftPx, topPx, widthPx, heightPx } };
}

/** The labels' overflow on each side of a frame of the given size. */
function measureMargins(drawing: Drawing, size: SizePx, textScale: number): MarginsPx {
  const projectPoint = createProjection(drawing.bounds, { leftPx: 0, topPx: 0, ...size });
  const margins = {
    left: MIN_MARGIN_PX,
    right: MIN_MARGIN_PX,
    top: MIN_MARGIN_PX,
    bottom: MIN_MARGIN_PX,
  };
  for (const label of drawing.labels) {
    const box = getLabelBox(label, projectPoint, textScale);
    margins.top = Math.max(margins.top, -box.topPx);
    margins.bottom = Math.max(margins.bottom, box.topPx + box.heightPx - size.heightPx);
    // A word may be shifted inwards, but a number must stay aligned with its line.
    if (!/\d/.test(label.text)) continue;
    margins.left = Math.max(margins.left, -box.leftPx);
    margins.right = Math.max(margins.right, box.leftPx + box.widthPx - size.widthPx);
  }
  return margins;
}

/**
 * Fills `canvasWidthPx`, with margins for the labels. Many pieces are a few pixels high at true
 * scale, so the frame height is clamped to `heightRange` independently of the width.
 */
export function fitToWidth(
  drawing: Drawing,
  canvasWidthPx: number,
  heightRange: HeightRange,
  textScale: number,
): FittedLayout {
  const minSize = { widthPx: canvasWidthPx, heightPx: heightRange.minPx };
  const { left, right, top, bottom } = measureMargins(drawing, minSize, textScale);
  const widthPx = canvasWidthPx - left - right;
  const trueHeightPx = (widthPx * drawing.bounds.heightMm) / drawing.bounds.widthMm;
  const heightPx = clampValue(trueHeightPx, heightRange.minPx, heightRange.maxPx);
  return {
    canvas: { widthPx: canvasWidthPx, heightPx: Math.ceil(top + heightPx + bottom) },
    frame: { leftPx: left, topPx: top, widthPx, heightPx },
    isToScale: heightPx === trueHeightPx,
  };
}
