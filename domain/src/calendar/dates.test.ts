import { expect, test } from 'vitest';
import { addMonths, datesIn, rangeOfMonth, weekOf } from './dates';

test('a week runs from Monday to Sunday', () => {
  expect(weekOf('2027-01-11')).toEqual({ from: '2027-01-11', to: '2027-01-17' });
  expect(weekOf('2027-01-03')).toEqual({ from: '2026-12-28', to: '2027-01-03' });
});

test('months know their length and cross years', () => {
  expect(datesIn(rangeOfMonth('2028-02'))).toHaveLength(29);
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});
