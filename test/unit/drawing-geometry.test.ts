import { calculateBend } from '@/hooks/bend/calculate';
import { nestBend } from '@/hooks/bend/nesting';
import { getSections } from '@/hooks/drawing/elevation';
import { drawNest } from '@/hooks/drawing/nest';
import { drawPattern } from '@/hooks/drawing/pattern';

import { add, construct, length, scale, subtract } from '../support/construction';
import { forRandomBends } from '../support/random-bends';

/** Returns each drawn cut as a list of points: one per Bézier arc, at parameter `t`. */
function sampleCuts(drawing, t) {
  const weights = [(1 - t) ** 3, 3 * (1 - t) ** 2 * t, 3 * (1 - t) * t ** 2, t ** 3];
  const { segments } = drawing.paths.find(({ role }) => role === 'cut');
  const cuts = [];
  segments.forEach(({ command, points }, index) => {
    if (command === 'M') {
      cuts.push([]);
      return;
    }
    const controlPoints = [segments[index - 1].points.at(-1), ...points];
    cuts.at(-1).push(controlPoints.map((point, order) => scale(point, weights[order])).reduce(add));
  });
  return cuts;
}

/** Stacks the first `pieceCount` constructed pieces, with every second one rotated by 180°. */
function getStackedLength({ wallLength }, pieceCount, angleRad) {
  const lengths = Array.from({ length: pieceCount }, (_, index) =>
    wallLength(index, angleRad + index * Math.PI),
  );
  return lengths.reduce((sum, lengthMm) => sum + lengthMm);
}

test('between the marks, the drawn cut follows the constructed cut', () => {
  forRandomBends((input) => {
    const drawing = drawPattern({ result: calculateBend(input), piece: 'end', decimals: 1 });
    const { wallLength } = construct(input);
    const [cut] = sampleCuts(drawing, 0.4);
    const errorsMm = cut.map(([xMm, yMm]) =>
      Math.abs(yMm - wallLength(0, (2 * xMm) / input.diameterMm)),
    );

    expect(Math.max(...errorsMm)).toBeLessThan(1e-5 * drawing.bounds.heightMm);
  }, 100);
});

test('the nested length equals the stacked pieces at every angle', () => {
  forRandomBends((input) => {
    const { heightMm } = nestBend(calculateBend(input)).plate;
    for (const angleRad of [0, 1, 2, Math.PI, 5]) {
      expect(getStackedLength(construct(input), input.pieces, angleRad) / heightMm).toBeCloseTo(
        1,
        8,
      );
    }
  }, 100);
});

test('cuts marked from the nest datums leave no gap or overlap between pieces', () => {
  forRandomBends((input) => {
    const drawing = drawNest(calculateBend(input), 1);
    const construction = construct(input);
    const cuts = sampleCuts(drawing, 1);
    const errorsMm = cuts.flatMap((cut, index) =>
      cut.map(([xMm, yMm]) =>
        Math.abs(yMm - getStackedLength(construction, index + 1, (2 * xMm) / input.diameterMm)),
      ),
    );

    expect(cuts).toHaveLength(input.pieces - 1);
    expect(Math.max(...errorsMm)).toBeLessThan(1e-8 * drawing.bounds.heightMm);
  }, 40);
});

test('the elevation draws each piece with its constructed back length', () => {
  forRandomBends((input) => {
    const sections = getSections(calculateBend(input));
    const { wallLength } = construct(input);
    for (let index = 0; index < input.pieces; index += 1) {
      const drawnMm = length(subtract(sections[index + 1].back, sections[index].back));
      expect(drawnMm / wallLength(index, Math.PI)).toBeCloseTo(1, 7);
    }
  }, 60);
});
