import type { BendResult, Piece } from '../bend/calculate';
import { type Decimals, formatFixed } from '../bend/format';

import { createCutCurve } from './cut-curve';
import {
  type BoundsMm,
  createPolyline,
  type Drawing,
  joinSubpaths,
  type Label,
  type Path,
  type PathSegment,
  PRIORITY,
} from './drawing';
import { createHeightLabel, createWidthLabel } from './size-labels';

/** One unrolled piece. Its datum, the square edge or the centreline, is at y = 0. */
export interface Pattern {
  result: BendResult;
  piece: Piece;
  decimals: Decimals;
}

function getPatternBounds({ result, piece }: Pattern): BoundsMm {
  return piece === 'end'
    ? { leftMm: 0, bottomMm: 0, ...result.endPlate }
    : { leftMm: 0, bottomMm: -result.endPlate.heightMm, ...result.middlePlate };
}

function createMarkingLine({ result, piece }: Pattern, line: number): PathSegment[] {
  const alongMm = line * result.lineSpacingMm;
  const ordinateMm = result.endOrdinates[line]!;
  return createPolyline([alongMm, piece === 'end' ? 0 : -ordinateMm], [alongMm, ordinateMm]);
}

function createPaths(pattern: Pattern): Path[] {
  const { result, piece } = pattern;
  const datum = createPolyline([result.circumferenceMm, 0], [0, 0]);
  const upperCut = createCutCurve(result, { datumMm: 0, direction: 1 });
  const marks = result.endOrdinates.flatMap((_, line) => createMarkingLine(pattern, line));
  const seams = [0, result.bend.divisions].flatMap((line) => createMarkingLine(pattern, line));
  if (piece === 'end') {
    return [
      { role: 'plate', segments: joinSubpaths(upperCut, datum) },
      { role: 'mark', segments: marks },
      { role: 'edge', segments: [...seams, ...datum] },
      { role: 'cut', segments: upperCut },
    ];
  }

  const lowerCut = createCutCurve(result, { datumMm: 0, direction: -1, isRightToLeft: true });
  return [
    { role: 'plate', segments: joinSubpaths(upperCut, lowerCut) },
    { role: 'mark', segments: marks },
    { role: 'edge', segments: seams },
    { role: 'centreline', segments: datum },
    { role: 'cut', segments: [...upperCut, ...lowerCut] },
  ];
}

/** The coarsest subdivision stride that includes `line`, so culling leaves even spacing. */
function getLinePriority({ result }: Pattern, line: number): number {
  let stride = result.bend.divisions;
  while (line % stride !== 0) stride /= stride % 2 === 0 ? 2 : 3;
  return stride;
}

function createNumberLabel(pattern: Pattern, line: number): Label {
  return {
    role: 'note',
    text: String(line),
    anchor: [line * pattern.result.lineSpacingMm, getPatternBounds(pattern).bottomMm],
    side: 'below',
    priority: getLinePriority(pattern, line),
  };
}

function createOrdinateLabel(pattern: Pattern, line: number): Label {
  const { result, piece, decimals } = pattern;
  const ordinateMm = result.endOrdinates[line]!;
  return {
    role: 'figure',
    text: `${piece === 'middle' ? '±' : ''}${formatFixed(ordinateMm, decimals)}`,
    anchor: [line * result.lineSpacingMm, ordinateMm],
    side: 'above',
    priority: getLinePriority(pattern, line),
  };
}

function createDatumLabel({ result, piece }: Pattern): Label {
  return {
    role: 'name',
    text: piece === 'end' ? 'Datum: square edge' : 'Datum: centreline',
    anchor: [result.circumferenceMm / 2, 0],
    side: piece === 'end' ? 'above' : 'center',
    priority: PRIORITY.name,
  };
}

function createThroatAndBackLabels(bounds: BoundsMm, side: 'above' | 'below'): Label[] {
  const yMm = side === 'above' ? bounds.bottomMm + bounds.heightMm : bounds.bottomMm;
  return ['Throat', 'Back', 'Throat'].map((text, index) => ({
    role: 'note',
    text,
    anchor: [(index * bounds.widthMm) / 2, yMm],
    side,
    priority: PRIORITY.name,
    // The first row below the pattern holds the line numbers.
    rowOffset: side === 'above' ? 0 : 1,
  }));
}

/** The outline, marking lines, datum and line numbers, plus `extraLabels`. */
function createDrawing(pattern: Pattern, extraLabels: Label[]): Drawing {
  const numbers = pattern.result.endOrdinates.map((_, line) => createNumberLabel(pattern, line));
  return {
    bounds: getPatternBounds(pattern),
    paths: createPaths(pattern),
    labels: [createDatumLabel(pattern), ...extraLabels, ...numbers],
  };
}

export function drawPattern(pattern: Pattern): Drawing {
  const bounds = getPatternBounds(pattern);
  return createDrawing(pattern, [
    ...createThroatAndBackLabels(bounds, 'above'),
    createWidthLabel(bounds, pattern.decimals, 1),
    createHeightLabel(bounds, pattern.decimals),
  ]);
}

/** Every line has its ordinate above it, so the other labels are all below the pattern. */
export function drawPatternWithOrdinates(pattern: Pattern): Drawing {
  const bounds = getPatternBounds(pattern);
  const ordinates = pattern.result.endOrdinates.map((_, line) => ({
    ...createOrdinateLabel(pattern, line),
    isRotated: true,
  }));
  return createDrawing(pattern, [
    ...createThroatAndBackLabels(bounds, 'below'),
    createWidthLabel(bounds, pattern.decimals, 2),
    ...ordinates,
  ]);
}

/** Returns `drawing` with one line highlighted and labelled with its number and ordinate. */
export function highlightLine(drawing: Drawing, pattern: Pattern, line: number): Drawing {
  const labels = [createOrdinateLabel(pattern, line), createNumberLabel(pattern, line)].map(
    (label): Label => ({ ...label, role: 'highlight', priority: PRIORITY.highlight }),
  );
  return {
    ...drawing,
    paths: [...drawing.paths, { role: 'highlight', segments: createMarkingLine(pattern, line) }],
    labels: [...drawing.labels, ...labels],
  };
}
