import * as fc from 'fast-check';

import { bend } from '../fixtures/bends';

const hundredths = (min, max) =>
  fc.integer({ min: Math.ceil(min * 100), max: max * 100 }).map((value) => value / 100);

const anyBend = fc
  .oneof(hundredths(10, 500), hundredths(10, 10_000))
  .chain((diameter) =>
    fc.tuple(
      fc.constant(diameter),
      fc.oneof(
        fc.constant(diameter / 2),
        hundredths(diameter / 2, Math.ceil(3 * diameter)),
        hundredths(diameter / 2, 100_000),
      ),
      fc.oneof(fc.integer({ min: 2, max: 4 }), fc.integer({ min: 2, max: 30 })),
      fc.oneof(hundredths(0.01, 180), fc.constantFrom(45, 90, 179.99, 180)),
      fc.constantFrom(12, 24, 36, 48, 96),
    ),
  )
  .filter(
    ([diameter, radius, pieces, turn]) => radius >= diameter / 2 && (pieces > 2 || turn < 180),
  )
  .map((numbers) => bend(...numbers));

/** Checks a property on the same seeded bends every run, from across the whole valid range. */
export function forRandomBends(check, numRuns = 300) {
  fc.assert(fc.property(anyBend, check), { seed: 20270107, numRuns });
}
