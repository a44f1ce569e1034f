import { parseNumber } from './parse-number';

test.each([
  ['', true, null],
  [' 12 ', false, 12],
  ['-33.86', true, -33.86],
  ['10,5', true, 10.5],
  ['1.', true, 1],
  ['-', true, NaN],
  ['1,000', false, NaN],
  ['1,000.5', true, NaN],
  ['1e3', true, NaN],
])('%j, with decimals %s, reads as %s', (text, decimal, value) => {
  expect(parseNumber(text, decimal)).toBe(value);
});
