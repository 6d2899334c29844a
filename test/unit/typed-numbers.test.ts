import { readBend, spellBend } from '@/hooks/bend/bend-text';

import { bend } from '../fixtures/bends';
import { forRandomBends } from '../support/random-bends';

const read = (fields) =>
  readBend({
    diameterMm: '200',
    diameterType: 'mean',
    bendRadiusMm: '6000',
    pieces: '4',
    turnAngleDeg: '90',
    divisions: 12,
    ...fields,
  });

test.each([
  ...['114.3', '114,3', '114,300', ' 114.3 ', '114.3mm', '114.3 MM'].map((text) => [
    'diameterMm',
    text,
    114.3,
  ]),
  ...['٢٠٠', '۲۰۰', '२००', '২০০', '๒๐๐', '２００', '\u200f200\u00a0'].map((text) => [
    'diameterMm',
    text,
    200,
  ]),
  ['diameterMm', '١١٤٫٣', 114.3],
  ['diameterMm', '１９８．７', 198.7],
  ['turnAngleDeg', '.5', 0.5],
  ['turnAngleDeg', '5.', 5],
  ['turnAngleDeg', '22,5°', 22.5],
  ['turnAngleDeg', '45 deg', 45],
  ['turnAngleDeg', '5.625', 5.625],
  ['pieces', '6.0', 6],
])('%s typed as "%s" is %p', (field, text, value) => {
  expect(read({ [field]: text }).bend[field]).toBe(value);
});

test.each([
  ['1 200', 'Leave out spaces and thousands separators. '],
  ['1,200.5', 'Leave out spaces and thousands separators. '],
  ['10 3/4', 'Use a decimal, not a fraction. '],
  ['10¾', 'Use a decimal, not a fraction. '],
  ['-5', 'Leave out the minus sign. '],
  ...['24"', '20cm', '1e3', '0x10', '', ' ', '.', 'mm', '20²', '200°', 'Infinity'].map((text) => [
    text,
    '',
  ]),
])('"%s" is refused, with what to type', (text, advice) => {
  expect(read({ diameterMm: text })).toEqual({
    errors: { diameterMm: `${advice}Type the diameter in mm, such as 114.3 or 1200` },
  });
});

describe('a separator that could mean thousands', () => {
  test('names the cause when only the thousands would be valid', () => {
    expect(read({ diameterMm: '1,200' }).errors.diameterMm).toBe(
      'Diameter must be from 10 to 10000 mm. This was read as 1.2 mm, so type 1200',
    );
    expect(read({ bendRadiusMm: '1,200' }).errors.bendRadiusMm).toBe(
      'Radius must be at least half the diameter. This was read as 1.2 mm, so type 1200',
    );
  });

  test.each([
    ['diameterMm', '10,000', '10000', '10'],
    ['diameterMm', '10.000', '10000', '10'],
    ['bendRadiusMm', '12,000', '12000', '12'],
    ['bendRadiusMm', '12.125', '12125', '12.1250'],
  ])('%s "%s" is ambiguous, and %s and %s are offered', (field, text, large, small) => {
    const typed = (spelling) => read({ diameterMm: '21.3', [field]: spelling });
    expect(typed(text).bend).toBeUndefined();
    expect(typed(text).errors[field]).toContain(`Type ${large} for thousands, or ${small} `);
    expect(typed(large).bend[field]).toBe(Number(large));
    expect(typed(small).bend[field]).toBe(Number(small));
  });
});

test.each([
  [{ diameterMm: '9.99' }, { diameterMm: 'Diameter must be from 10 to 10000 mm' }],
  [{ diameterMm: '20000' }, { diameterMm: 'Diameter must be from 10 to 10000 mm' }],
  [{ diameterMm: '9'.repeat(400) }, { diameterMm: 'Diameter must be from 10 to 10000 mm' }],
  [{ bendRadiusMm: '99.9' }, { bendRadiusMm: 'Radius must be at least half the diameter' }],
  [{ bendRadiusMm: '0' }, { bendRadiusMm: 'Radius must be at least half the diameter' }],
  [{ bendRadiusMm: '100000.1' }, { bendRadiusMm: 'Radius must be at most 100000 mm' }],
  [{ pieces: '4.5' }, { pieces: 'Type a whole number from 2 to 30' }],
  [{ pieces: '1' }, { pieces: 'Type a whole number from 2 to 30' }],
  [{ pieces: '31' }, { pieces: 'Type a whole number from 2 to 30' }],
  [{ pieces: '2', turnAngleDeg: '180' }, { pieces: 'A 180° turn needs at least 3 pieces' }],
  [{ turnAngleDeg: '0' }, { turnAngleDeg: 'Angle must be above 0° and at most 180°' }],
  [{ turnAngleDeg: '180.1' }, { turnAngleDeg: 'Angle must be above 0° and at most 180°' }],
])('past a limit (%#), the field at fault says so and no other', (fields, errors) => {
  expect(read(fields)).toEqual({ errors });
});

test.each(['', '4.5'])('the radius is checked while the pieces field holds "%s"', (pieces) => {
  expect(read({ bendRadiusMm: '50', pieces, turnAngleDeg: '' }).errors.bendRadiusMm).toBe(
    'Radius must be at least half the diameter',
  );
});

test('a saved bend goes back into the form and out again unchanged', () => {
  const survives = (input) => expect(readBend(spellBend(input)).bend).toEqual(input);
  survives(bend(21.3, 12.125, 2, 1e-7));
  survives(bend(10, 5, 2, 179.999));
  survives(bend(10000, 100000, 30, 180));
  forRandomBends(survives);
});
