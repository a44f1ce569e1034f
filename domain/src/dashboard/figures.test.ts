import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, HOUR } from '../calendar';
import { countArrivals, percentOf } from './figures';

test.for([
  [3, 10, 30],
  [0, 0, null],
  [0, 5, 0],
  [5, 5, 100],
  [1, 1000, 1],
  [999, 1000, 99],
])('%d of %d is %s per cent', ([part, whole, percent]) => {
  expect(percentOf(part, whole)).toBe(percent);
});

test('each arrival falls in one step, and the steps stay few', () => {
  const mark = fc.record({ arrivedAt: fc.option(fc.nat(DAY + 6 * HOUR)), late: fc.boolean() });
  const property = fc.property(fc.array(mark), (marks) => {
    const steps = countArrivals(marks, 0);
    const arrived = marks.filter(({ arrivedAt }) => arrivedAt !== null);
    expect(steps.length).toBeLessThanOrEqual(31);
    expect(sumBy(steps, ({ onTime, late }) => onTime + late)).toBe(arrived.length);
    for (const { from, to, late } of steps) {
      const within = arrived.filter(
        (one) => one.late && one.arrivedAt >= from && one.arrivedAt < to,
      );
      expect(late).toBe(within.length);
    }
  });
  fc.assert(property, { seed: 1 });
});
