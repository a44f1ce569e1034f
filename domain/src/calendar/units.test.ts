import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toIso, toIsoDate } from './units';

test('an instant is written as the language itself would', () => {
  const instants = fc.oneof(
    fc.integer({ min: -8e15, max: 8e15 }),
    fc.integer({ min: 0, max: 2e12 }),
    fc.integer(),
  );
  fc.assert(
    fc.property(instants, (instant) => {
      const expected = new Date(instant).toISOString();
      expect([toIso(instant), toIsoDate(instant)]).toEqual([expected, expected.split('T')[0]]);
    }),
    { seed: 1, numRuns: 8000 },
  );
});
