import * as fc from 'fast-check';

import { calculateBend } from '@/hooks/bend/calculate';
import { positionLabels } from '@/hooks/drawing/labels';
import { drawPatternWithOrdinates } from '@/hooks/drawing/pattern';
import {
  applyPan,
  applyScale,
  getViewport,
  getZoomedFrame,
  INITIAL_ZOOM,
} from '@/hooks/drawing/zoom';

import { EXAMPLE } from '../fixtures/bends';

const CANVAS = { widthPx: 304, heightPx: 400 };
const VIEWPORT = { leftPx: 10, topPx: 60, widthPx: 280, heightPx: 280 };

function getVisibleOrdinateIndices(divisions, zoom) {
  const result = calculateBend({ ...EXAMPLE, divisions });
  const drawing = drawPatternWithOrdinates({ result, piece: 'middle', decimals: 2 });
  const frame = getZoomedFrame(getViewport(drawing, CANVAS, 1), zoom);
  return positionLabels(drawing, { canvas: CANVAS, frame }, 1)
    .filter(({ label }) => label.role === 'figure')
    .map(({ index }) => index);
}

test('all 13 ordinates are visible without zooming at 12 divisions', () => {
  expect(getVisibleOrdinateIndices(12, INITIAL_ZOOM)).toHaveLength(13);
});

test('all 97 ordinates are reachable by panning at 8× zoom', () => {
  const zooms = Array.from({ length: 16 }, (_, step) =>
    applyPan({ scale: 8, offset: 0 }, -step / 2),
  );
  const indices = zooms.flatMap((zoom) => getVisibleOrdinateIndices(96, zoom));
  expect(new Set(indices).size).toBe(97);
});

test('the point under a pinch does not move', () => {
  const frame = getZoomedFrame(VIEWPORT, applyScale(INITIAL_ZOOM, 3, 0.25));
  expect(frame.leftPx + 0.25 * frame.widthPx).toBeCloseTo(80);
});

test('the pattern spans the viewport after any sequence of gestures', () => {
  const createNumber = (min, max) => fc.double({ min, max, noNaN: true });
  const gesture = fc.record({
    factor: createNumber(0.01, 100),
    focalPoint: createNumber(-1, 2),
    distance: createNumber(-50, 50),
  });

  const property = fc.property(fc.array(gesture), (gestures) => {
    let zoom = INITIAL_ZOOM;
    for (const { factor, focalPoint, distance } of gestures) {
      zoom = applyScale(applyPan(zoom, distance), factor, focalPoint);
    }
    const { leftPx, widthPx } = getZoomedFrame(VIEWPORT, zoom);
    expect(leftPx).toBeLessThanOrEqual(10);
    expect(leftPx + widthPx).toBeGreaterThan(289.999);
  });
  fc.assert(property, { seed: 20270108 });
});
