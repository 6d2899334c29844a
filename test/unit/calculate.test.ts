import { calculateBend } from '@/hooks/bend/calculate';
import { bendChecks } from '@/hooks/bend/checks';
import { formatAngle, formatArea, formatFixed } from '@/hooks/bend/format';
import { divisionsAdvice, markingErrorMm } from '@/hooks/bend/marking-error';
import { nestBend } from '@/hooks/bend/nesting';
import { bendWarnings } from '@/hooks/bend/warnings';

import { bend, EXAMPLE, FLUE, WORKED_JOBS } from '../fixtures/bends';
import publishedBends from '../fixtures/published-bends.json';
import { add, construct, cross, dot, length, scale, subtract } from '../support/construction';
import { forRandomBends } from '../support/random-bends';

const worstGap = (actual, expected) =>
  Math.max(...actual.map((value, index) => Math.abs(value - expected(index))));

test.each(WORKED_JOBS)('the worked job "$name" matches', ({ name, input, ...expected }) => {
  const result = calculateBend(input);
  expect({
    mitre: formatAngle(result.mitreAngleDeg).replace('°', ''),
    throat: formatFixed(result.endOrdinates[0], 2),
    back: formatFixed(result.endOrdinates[input.divisions / 2], 2),
    area: formatArea(result.totalAreaM2),
    length: formatFixed(nestBend(result).plate.heightMm, 2),
    centreToFace: formatFixed(bendChecks(input).centreToFaceMm, 2),
    error: formatFixed(markingErrorMm(result), 2),
  }).toEqual(expected);
});

test.each(publishedBends)('the published bend $id is reproduced', (published) => {
  const { printed, toleranceMm } = published;
  const input = { ...published, divisions: 12 };
  const result = calculateBend(input);
  const ours = {
    mitreAngleDeg: result.mitreAngleDeg,
    segmentAngleDeg: result.segmentAngleDeg,
    centreToFaceMm: bendChecks(input).centreToFaceMm,
    endOrdinatesMm: result.endOrdinates,
    middleOrdinatesMm: result.middleOrdinates,
  };

  for (const [figure, theirs] of Object.entries(printed)) {
    const gaps =
      typeof theirs === 'number'
        ? [ours[figure] - theirs]
        : Object.entries(theirs).map(([degrees, value]) => ours[figure][degrees / 30] - value);
    const tolerance = figure.endsWith('Deg') ? 1e-9 : toleranceMm;
    expect(Math.max(...gaps.map(Math.abs))).toBeLessThanOrEqual(tolerance);
  }
});

describe('against a bend constructed in space', () => {
  test('ordinates are where the joint’s plane cuts the cylinder', () => {
    forRandomBends((input) => {
      const { endOrdinates, middleOrdinates, endPlate, mitreAngleDeg } = calculateBend(input);
      const { wallLength } = construct(input);
      const onPiece = (piece) => (line) =>
        wallLength(piece, (2 * Math.PI * line) / input.divisions);
      const tolerance = mitreAngleDeg > 85 ? 1e-9 * endPlate.heightMm : 1e-6;

      expect(endOrdinates).toHaveLength(input.divisions + 1);
      expect(worstGap(endOrdinates, onPiece(0))).toBeLessThan(tolerance);
      if (input.pieces > 2) expect(worstGap(middleOrdinates, onPiece(1))).toBeLessThan(tolerance);
    }, 1000);
  });

  test('the pieces, put back together, turn through the angle asked for', () => {
    forRandomBends((input) => {
      const { endOrdinates } = calculateBend(input);
      // Roll three marks up into a pipe that runs along z: they fix the cut's plane.
      const [throat, side, back] = [0, 1, 2].map((quarter) => [
        (input.diameterMm / 2) * Math.cos((quarter * Math.PI) / 2),
        (input.diameterMm / 2) * Math.sin((quarter * Math.PI) / 2),
        endOrdinates[(quarter * input.divisions) / 4],
      ]);
      const normal = cross(subtract(side, throat), subtract(back, throat));
      // The next piece is this one's mirror image in that plane.
      const axis = [0, 0, 1];
      const next = add(scale(normal, (2 * dot(axis, normal)) / dot(normal, normal)), [0, 0, -1]);
      const turnRad = Math.atan2(length(cross(axis, next)), dot(axis, next));

      expect(((input.pieces - 1) * turnRad * 180) / Math.PI).toBeCloseTo(input.turnAngleDeg, 7);
    });
  });

  test('each plate is just high enough for its piece', () => {
    forRandomBends((input) => {
      const result = calculateBend(input);
      expect(result.endPlate.heightMm).toBe(Math.max(...result.endOrdinates));
      expect(result.middlePlate.heightMm).toBe(Math.max(...result.middleOrdinates));
    });
  });

  test('centre to face runs from where the end axes cross, and is left out at 180°', () => {
    forRandomBends((input) => {
      const { centreToFaceMm } = bendChecks(input);
      if (input.turnAngleDeg === 180) expect(centreToFaceMm).toBeUndefined();
      else expect(centreToFaceMm / construct(input).centreToFace).toBeCloseTo(1, 6);
    });
  });

  test('the marking error is the widest gap between the cut and lines joining the marks', () => {
    forRandomBends((input) => {
      const { wallLength } = construct(input);
      const cutAt = (line) => wallLength(0, (2 * Math.PI * line) / input.divisions);
      let widest = 0;
      for (let line = 0; line < input.divisions / 2; line += 1) {
        const [from, to] = [cutAt(line), cutAt(line + 1)];
        for (let part = 0.02; part < 1; part += 0.02) {
          widest = Math.max(widest, Math.abs(from + part * (to - from) - cutAt(line + part)));
        }
      }
      expect(markingErrorMm(calculateBend(input)) / widest).toBeCloseTo(1, 3);
    }, 40);
  });
});

test.each([
  [EXAMPLE, undefined],
  [FLUE, 'Use 36 divisions to get within 0.9 mm.'],
  [{ ...FLUE, divisions: 36 }, undefined],
  [bend(10000, 5000, 2, 90), 'No count gets within 1 mm, so join the marks with a bent strip.'],
])('advice names the fewest divisions that get within 1 mm (%#)', (input, advice) => {
  expect(divisionsAdvice(calculateBend(input), 1)).toBe(advice);
});

test.each([
  [EXAMPLE, []],
  [bend(100, 50, 2, 90), ['throat']],
  [bend(100, 50.01, 2, 90), []],
  [bend(100, 150, 2, 90.1), ['steep']],
  [bend(100, 150, 2, 1.1), ['shallow']],
  [bend(100, 150, 2, 1.2), []],
  [bend(10, 5, 30, 1), ['throat', 'shallow']],
])('unusual bends are warned about (%#)', (input, kinds) => {
  expect(bendWarnings(calculateBend(input)).map(({ kind }) => kind)).toEqual(kinds);
});
