import { calculateBend } from '@/hooks/bend/calculate';
import { fitToWidth } from '@/hooks/drawing/fit';
import { positionLabels } from '@/hooks/drawing/labels';
import { drawPattern, highlightLine } from '@/hooks/drawing/pattern';
import { createProjection, formatSvgPath } from '@/hooks/drawing/projection';

import { bend, EXAMPLE } from '../fixtures/bends';
import { forRandomBends } from '../support/random-bends';

function layOutPattern(input, piece = 'end', widthPx = 280) {
  const pattern = { result: calculateBend(input), piece, decimals: 1 };
  const drawing = drawPattern(pattern);
  return { pattern, drawing, layout: fitToWidth(drawing, widthPx, { minPx: 96, maxPx: 120 }, 1) };
}

function getVisibleTexts({ drawing, layout }) {
  return positionLabels(drawing, layout, 1)
    .sort((a, b) => a.index - b.index)
    .map(({ label }) => label.text);
}

test.each([
  [12, '0 1 2 3 4 5 6 7 8 9 10 11 12'],
  [24, '0 3 6 9 12 15 18 21 24'],
  [36, '0 3 6 9 12 15 18 21 24 27 30 33 36'],
  [96, '0 12 24 36 48 60 72 84 96'],
])('line numbers are evenly spaced at %d divisions on a 320 px screen', (divisions, expected) => {
  const texts = getVisibleTexts(layOutPattern({ ...EXAMPLE, divisions }));
  expect(texts.filter((text) => /^\d+$/.test(text)).join(' ')).toBe(expected);
});

test('the datum, throat, back and both dimensions are never culled', () => {
  const dimension = expect.stringMatching(/^\d+\.\d mm$/);
  forRandomBends((input) => {
    const texts = getVisibleTexts(layOutPattern(input)).slice(0, 6);
    expect(texts).toEqual(['Datum: square edge', 'Throat', 'Back', 'Throat', dimension, dimension]);
  }, 60);
});

test('a highlighted line is labelled even if its number would be culled', () => {
  const { pattern, drawing, layout } = layOutPattern(bend(2400, 3600, 5, 90, 96));
  const texts = getVisibleTexts({ drawing: highlightLine(drawing, pattern, 29), layout });
  expect(texts).toEqual(expect.arrayContaining(['29', '792.8']));
});

test.each([
  ['end', false],
  ['middle', true],
])('the example "%s" piece at 320 px has isToScale = %s', (piece, expected) => {
  expect(layOutPattern(EXAMPLE, piece, 320).layout.isToScale).toBe(expected);
});

test('a pattern whose height underflows to 0 has finite coordinates', () => {
  const { drawing, layout } = layOutPattern(bend(10, 5, 30, Number.MIN_VALUE));
  const path = formatSvgPath(
    drawing.paths[0].segments,
    createProjection(drawing.bounds, layout.frame),
  );
  expect(path).toMatch(/^[MLC\d. ]+$/);
});
