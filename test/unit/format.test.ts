import { calculateBend } from '@/hooks/bend/calculate';
import {
  formatAngle,
  formatArea,
  formatBoundMm,
  formatExact,
  formatFixed,
} from '@/hooks/bend/format';
import { markingTable, rowSentence } from '@/hooks/bend/marking-table';

import { bend, EXAMPLE } from '../fixtures/bends';
import { forRandomBends } from '../support/random-bends';

const printed = (input, piece = 'end', decimals = 1) =>
  markingTable(calculateBend(input), piece, decimals).rows.map((row) => row.ordinates.at(-1));

test.each([
  [341.24999999999994, 1, '341.3'],
  [341.2499, 1, '341.2'],
  [1.005, 2, '1.01'],
  [9.95, 1, '10.0'],
  [0.04, 1, '0.0'],
  [-1e-14, 1, '0.0'],
  [-0, 2, '0.00'],
  [31415.926, 1, '31415.9'],
  [1e21, 1, '1000000000000000000000.0'],
  [24.5, 0, '25'],
])('%p to %i decimals is %s', (value, decimals, text) => {
  expect(formatFixed(value, decimals)).toBe(text);
});

test('halves round up, through floating-point noise', () => {
  expect(printed(bend(273, 273, 2, 90))[4]).toBe('341.3');
  expect(printed(bend(273, 273, 2, 90))[8]).toBe('341.3');
  expect(printed(bend(100, 62.25, 2, 90))[0]).toBe('12.3');
  // Nearly all the digits cancel here, which leaves the noise large beside the result.
  expect(printed(bend(9999.8, 5000.05, 2, 90))[0]).toBe('0.2');
});

test('mirror lines always print the same figure', () => {
  forRandomBends((input) => {
    for (const figures of [printed(input, 'end', 1), printed(input, 'middle', 2)]) {
      expect(figures).toEqual([...figures].reverse());
    }
  });
});

test('a middle ordinate is exactly twice the end one, before rounding', () => {
  const { endOrdinates, middleOrdinates } = calculateBend(EXAMPLE);
  expect(middleOrdinates).toEqual(endOrdinates.map((ordinate) => 2 * ordinate));
  expect(printed(bend(100, 62.25, 3, 180), 'middle')[0]).toBe('24.5');
});

test('distances along are measured from line 0, so they do not drift', () => {
  const { rows } = markingTable(calculateBend({ ...EXAMPLE, divisions: 96 }), 'end', 1);
  expect([rows[1].along, rows[96].along]).toEqual(['6.5', '628.3']);
});

test('a row reads as a sentence', () => {
  const { rows, columns } = markingTable(calculateBend(EXAMPLE), 'middle', 1);
  expect(rowSentence(rows[6], columns)).toBe(
    'Line 6, back, at 180 degrees and 314.2 millimetres along: each side 107.2 millimetres, full length 214.4 millimetres.',
  );
});

test.each([
  [15, '15.0°'],
  [100, '100.0°'],
  [11.25, '11.25°'],
  [5.625, '5.625°'],
  [90 / 58, '1.552°'],
])('the angle %p shows as %s', (angle, text) => {
  expect(formatAngle(angle)).toBe(text);
});

test.each([
  [0.40406, '0.404'],
  [57.5906, '57.591'],
  [0.0005, '0.001'],
  [0.00041, '0.0004'],
  [0.0000055, '0.00001'],
])('the area %p shows as %s', (area, text) => {
  expect(formatArea(area)).toBe(text);
});

test.each([
  [114.3456, '114.3456'],
  [100000, '100000'],
  [1.25e-7, '0.000000125'],
])('the input %p is echoed as %s', (value, text) => {
  expect(formatExact(value)).toBe(text);
});

test('a marking error is never shown as zero', () => {
  expect(formatBoundMm(0.004, 1)).toBe('0.1 mm');
  expect(formatBoundMm(0.004, 2)).toBe('0.01 mm');
});
