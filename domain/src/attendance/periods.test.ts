import { expect, test } from 'vitest';
import { periodBeside } from './periods';

test.for([
  ['2027-01-01 2027-01-31', '2027-02-01 2027-02-28'],
  ['2027-01-26 2027-02-25', '2027-02-26 2027-03-25'],
  ['2027-01-04 2027-01-17', '2027-01-18 2027-01-31'],
])('%s is followed by %s', (periods) => {
  const [first, second] = periods.map((text) => ({ from: text.slice(0, 10), to: text.slice(11) }));
  expect(periodBeside(first, 1)).toEqual(second);
  expect(periodBeside(second, -1)).toEqual(first);
});
