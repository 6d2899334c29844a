import { calculateBend } from '@/hooks/bend/calculate';
import { copyName, defaultName, fileStem, nameFits } from '@/hooks/bend/job-name';
import { textTable } from '@/hooks/bend/text-table';

import { bend, EXAMPLE } from '../fixtures/bends';
import { forRandomBends } from '../support/random-bends';

const text = (tab, input = EXAMPLE, name = 'Extract duct', decimals = 1) =>
  textTable({ name, result: calculateBend(input), tab, decimals });
const cells = (table) => table.split('\n').map((line) => line.split('\t'));

test('the text carries the job, its inputs, the mitre angle, the figures and the note', () => {
  expect(cells(text('end'))).toEqual(
    expect.arrayContaining([
      ['Job: Extract duct'],
      ['Mean diameter', '200', 'mm'],
      ['Bend radius', '300', 'mm'],
      ['Total pieces', '4', '2 ends + 2 middles, 3 cuts'],
      ['Angle of turn', '90°'],
      ['Mitre angle', '15.0°', 'from a square cut'],
      ['Line', 'Angle °', 'Along mm', 'Ordinate mm'],
      ['0', '0', '0.0', '53.6', 'throat'],
      ['1', '30', '52.4', '57.2'],
      ['6', '180', '314.2', '107.2', 'back'],
      ['No cutting allowance included. Add your own.'],
    ]),
  );
});

test('the middle piece names both its figures, to the decimals set', () => {
  expect(cells(text('middle', EXAMPLE, 'Duct', 2))).toEqual(
    expect.arrayContaining([
      ['Line', 'Angle °', 'Along mm', 'Each side mm', 'Full length mm'],
      ['6', '180', '314.16', '107.18', '214.36', 'back'],
    ]),
  );
});

test('the plate tab gives sizes, the nest and the checks', () => {
  expect(cells(text('plate'))).toEqual(
    expect.arrayContaining([
      ['End piece × 2', '628.3', '107.2', 'mm'],
      ['Middle piece × 2', '628.3', '214.4', 'mm'],
      ['Total plate area', '0.404', 'm²'],
      ['Length', '482.3', 'mm'],
      ['Area', '0.303', 'm²', '25% less plate, with 3 shared cuts.'],
      ['3', 'Centreline', '2', '321.5'],
      ['Centre to face', '300.0', 'mm', expect.stringContaining('two end axes cross')],
      ['Throat radius', '200.0', 'mm', expect.stringContaining('mid-thickness')],
      ['Back radius', '400.0', 'mm', expect.stringContaining('welds lie further out')],
    ]),
  );
});

test('an outer diameter is nested in pipe, which has no seam to place', () => {
  const table = text('plate', { ...EXAMPLE, diameterType: 'outer' });
  expect(table).toContain('From one length of pipe');
  expect(table).not.toMatch(/seam|mid-thickness/);
});

test('a single mitre has no middle figures anywhere', () => {
  expect(text('middle', bend(100, 150, 2, 90))).toContain('No middle pieces');
  expect(text('plate', bend(100, 150, 2, 90))).not.toMatch(/middle/i);
});

test('no accepted input prints NaN, a minus sign or an exponent', () => {
  const printsCleanly = (input) => {
    const everything = ['end', 'middle', 'plate'].map((tab) => text(tab, input)).join('\n');
    expect(everything).not.toMatch(/NaN|Infinity|undefined|-\d|\de[+-]?\d/);
  };
  printsCleanly(bend(10000, 100000, 2, 179.99999999999997));
  printsCleanly(bend(10, 5, 30, 1e-9));
  printsCleanly(bend(10, 5, 30, Number.MIN_VALUE));
  forRandomBends(printsCleanly, 100);
});

describe('a job’s name', () => {
  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '"open', 'a\t=1+1', 'a\r\n=1+1', 'a\u2028=1'])(
    '%j stays text in a spreadsheet',
    (name) => {
      const table = cells(text('end', EXAMPLE, name));
      expect(table[0]).toEqual([`Job: ${name.replace(/\s+/g, ' ')}`]);
      expect(table.flat().filter((cell) => /^[=+\-@"]/.test(cell))).toEqual([]);
    },
  );

  test.each([
    ['../a/b', 'a-b'],
    ['C:\\ducts\\bay 3?.png', 'C-ducts-bay-3-png'],
    ['Отвод 90°', 'Отвод-90'],
    ['…', 'Bend'],
    ['𠮷'.repeat(60), '𠮷'.repeat(50)],
  ])('%s is harmless in a file name', (name, stem) => {
    expect(fileStem(name)).toBe(stem);
  });

  test('is counted in code points', () => {
    expect(nameFits('🔧'.repeat(60))).toBe(true);
    expect(nameFits('a'.repeat(61))).toBe(false);
  });

  test('is shortened so that " copy" fits', () => {
    expect(copyName('Flue')).toBe('Flue copy');
    expect(copyName('🔧'.repeat(60))).toBe(`${'🔧'.repeat(55)} copy`);
  });

  test('defaults to the local date and time', () => {
    expect(defaultName(new Date(2027, 0, 7, 9, 5))).toBe('Bend 7 Jan 2027 09:05');
  });
});
