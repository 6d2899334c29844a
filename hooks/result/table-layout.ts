import { SPACE, type TextPreset } from '@/constants/theme';

import type { MarkingTable } from '../bend/marking-table';
import { measureTextWidthPx } from '../drawing/text-metrics';

export const TABLE_PRESETS = {
  header: 'caption',
  line: 'strong',
  lineName: 'caption',
  angle: 'detail',
  along: 'body',
} as const satisfies Record<string, TextPreset>;

/** Only the first ordinate column is bold, because it holds the value that is marked from the datum. */
export function getOrdinatePreset(columnIndex: number): TextPreset {
  return columnIndex === 0 ? 'figure' : 'secondaryFigure';
}

const COLUMN_GAP_PX = SPACE.sm;

/** Rows are stacked instead if a grid would reduce the text below this fraction of its size. */
const MIN_GRID_SCALE = 0.85;

export interface GridLayout {
  kind: 'grid';
  textScale: number;
  /** Line, angle, along, then each ordinate column. */
  columnWidthsPx: number[];
}

export type TableLayout = GridLayout | { kind: 'stacked'; textScale: number };

/** Digits are tabular, so the longest string is the widest. */
function measureLongestPx(texts: string[], preset: TextPreset): number {
  const longest = texts.reduce((a, b) => (b.length > a.length ? b : a));
  return measureTextWidthPx(longest, preset, 1);
}

/** The minimum width of each column at a text scale of 1. */
function measureColumnsPx({ columns, rows }: MarkingTable): number[] {
  const measureColumnPx = (title: string, cells: string[], preset: TextPreset): number =>
    COLUMN_GAP_PX +
    Math.max(measureLongestPx([title], TABLE_PRESETS.header), measureLongestPx(cells, preset));

  const angles = rows.map(({ angle }) => `${angle}°`);
  const distances = rows.map(({ along }) => along);
  const getOrdinates = (index: number): string[] => rows.map(({ ordinates }) => ordinates[index]!);
  return [
    measureLongestPx(['throat'], TABLE_PRESETS.lineName),
    measureColumnPx('Angle', angles, TABLE_PRESETS.angle),
    measureColumnPx('Along', distances, TABLE_PRESETS.along),
    ...columns.map(({ title }, index) =>
      measureColumnPx(title, getOrdinates(index), getOrdinatePreset(index)),
    ),
  ];
}

/** Scales the columns to fill `widthPx`, and the text to at most `maxTextScale`. */
export function getGridLayout(
  table: MarkingTable,
  widthPx: number,
  maxTextScale: number,
): GridLayout {
  const minWidthsPx = measureColumnsPx(table);
  const widthRatio = widthPx / minWidthsPx.reduce((sum, columnPx) => sum + columnPx);
  return {
    kind: 'grid',
    textScale: Math.min(widthRatio, maxTextScale),
    columnWidthsPx: minWidthsPx.map((columnPx) => columnPx * widthRatio),
  };
}

export function getTableLayout(
  table: MarkingTable,
  widthPx: number,
  textScale: number,
): TableLayout {
  const grid = getGridLayout(table, widthPx, textScale);
  if (grid.textScale >= MIN_GRID_SCALE * textScale) return grid;

  const widestColumnPx = Math.max(...measureColumnsPx(table));
  return { kind: 'stacked', textScale: Math.min(widthPx / widestColumnPx, textScale) };
}
