import type { TextPreset } from '@/constants/theme';

import type { Drawing, Label, LabelRole, Side } from './drawing';
import {
  type BoxPx,
  clampValue,
  createProjection,
  type DrawingLayout,
  type Projection,
} from './projection';
import { getFontStyle, measureTextWidthPx } from './text-metrics';

export const LABEL_TEXT: Record<LabelRole, { preset: TextPreset; paddingPx: number }> = {
  note: { preset: 'drawing', paddingPx: 2.5 },
  name: { preset: 'drawing', paddingPx: 2 },
  figure: { preset: 'drawingFigure', paddingPx: 4 },
  highlight: { preset: 'drawingFigure', paddingPx: 5 },
};

const GAP_PX = 3;
const TICK_PX = 4;

const DIRECTIONS: Record<Side, [x: number, y: number]> = {
  above: [0, -1],
  below: [0, 1],
  left: [-1, 0],
  right: [1, 0],
  center: [0, 0],
};

export interface PositionedLabel {
  label: Label;
  /** Index in `drawing.labels`: stable when other labels are culled. */
  index: number;
  box: BoxPx;
}

export function getLabelBox(label: Label, projectPoint: Projection, textScale: number): BoxPx {
  const { preset, paddingPx } = LABEL_TEXT[label.role];
  // Padded to two digits, so one- and two-digit line numbers are culled at the same spacing.
  const lengthPx =
    measureTextWidthPx(label.text.padStart(2, '0'), preset, textScale) + 2 * paddingPx;
  const { lineHeight } = getFontStyle(preset, textScale);
  const [widthPx, heightPx] = label.isRotated ? [lineHeight, lengthPx] : [lengthPx, lineHeight];

  const [xPx, yPx] = projectPoint(label.anchor);
  const [directionX, directionY] = DIRECTIONS[label.side];
  const offsetPx = GAP_PX + (label.rowOffset ?? 0) * (lineHeight + GAP_PX);
  return {
    leftPx: xPx - widthPx / 2 + directionX * (offsetPx + widthPx / 2),
    topPx: yPx - heightPx / 2 + directionY * (offsetPx + heightPx / 2),
    widthPx,
    heightPx,
  };
}

function hasOverlap(a: BoxPx, b: BoxPx): boolean {
  return (
    a.leftPx < b.leftPx + b.widthPx &&
    b.leftPx < a.leftPx + a.widthPx &&
    a.topPx < b.topPx + b.heightPx &&
    b.topPx < a.topPx + a.heightPx
  );
}

/** Returns the labels that fit on `canvas`. Overlaps are culled by priority; text is never scaled. */
export function positionLabels(
  drawing: Drawing,
  { canvas, frame }: DrawingLayout,
  textScale: number,
): PositionedLabel[] {
  const projectPoint = createProjection(drawing.bounds, frame);
  const candidates = drawing.labels.flatMap((label, index) => {
    const [xPx] = projectPoint(label.anchor);
    if (xPx < 0 || xPx > canvas.widthPx) return [];
    const box = getLabelBox(label, projectPoint, textScale);
    // A clipped number would be misread, so a label larger than the canvas is omitted.
    if (box.widthPx > canvas.widthPx || box.heightPx > canvas.heightPx) return [];
    box.leftPx = clampValue(box.leftPx, 0, canvas.widthPx - box.widthPx);
    box.topPx = clampValue(box.topPx, 0, canvas.heightPx - box.heightPx);
    return { label, index, box };
  });

  candidates.sort((a, b) => b.label.priority - a.label.priority || a.index - b.index);
  // A culled label still suppresses lower priorities, which keeps the remaining ones evenly spaced.
  return candidates.filter((candidate) => {
    const firstOverlapping = candidates.find(({ box }) => hasOverlap(box, candidate.box));
    return firstOverlapping === candidate;
  });
}

/** SVG path of the label's dimension line and end ticks, or '' if it has no `dimension`. */
export function formatDimensionPath(
  { label, box }: PositionedLabel,
  projectPoint: Projection,
): string {
  if (!label.dimension) return '';
  const [fromX, fromY] = projectPoint(label.dimension[0]);
  const [toX, toY] = projectPoint(label.dimension[1]);
  if (label.isRotated) {
    const xPx = box.leftPx + box.widthPx / 2;
    const ticks = [fromY, toY].map((yPx) => `M${xPx - TICK_PX} ${yPx}h${2 * TICK_PX}`);
    return `M${xPx} ${fromY}V${toY}${ticks.join('')}`;
  }
  const yPx = box.topPx + box.heightPx / 2;
  const ticks = [fromX, toX].map((xPx) => `M${xPx} ${yPx - TICK_PX}v${2 * TICK_PX}`);
  return `M${fromX} ${yPx}H${toX}${ticks.join('')}`;
}
