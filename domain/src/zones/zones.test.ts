import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  dateIn,
  DAY,
  endOfDay,
  instantAt,
  MINUTE,
  startOfDay,
  toIso,
  wallClockIn,
  zoneFromOffsets,
} from '../calendar';
import { offsetsBetween, zoneNamed } from './index';

const names = [
  'Asia/Ho_Chi_Minh',
  'Europe/Berlin',
  'America/Santiago',
  'Australia/Lord_Howe',
  'America/St_Johns',
  'Pacific/Kiritimati',
];
const [from, to] = [Date.parse('2026-01-01'), Date.parse('2029-01-01')];
const offsets = Object.fromEntries(
  names.map((name) => [name, offsetsBetween(zoneNamed(name), from, to)]),
);

/** A zone, and an instant within two days of one of its clock changes. */
const nearAChange = fc
  .tuple(fc.constantFrom(...names), fc.nat(), fc.integer({ min: -2 * DAY, max: 2 * DAY }))
  .map(([name, nth, shift]) => [
    name,
    Date.parse(offsets[name][nth % offsets[name].length].from) + shift,
  ]);

test("the server's zone and the app's both read what Intl reads", () => {
  fc.assert(
    fc.property(nearAChange, ([name, instant]) => {
      const expected = new Date(instant).toLocaleString('sv', { timeZone: name }).replace(' ', 'T');
      expect(wallClockIn(zoneNamed(name), instant)).toBe(expected);
      expect(wallClockIn(zoneFromOffsets(offsets[name]), instant)).toBe(expected);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('each instant lies within its own day', () => {
  fc.assert(
    fc.property(nearAChange, ([name, instant]) => {
      const zone = zoneNamed(name);
      expect(startOfDay(zone, dateIn(zone, instant))).toBeLessThanOrEqual(instant);
      expect(endOfDay(zone, dateIn(zone, instant))).toBeGreaterThan(instant);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a night is shorter or longer when the clocks change', () => {
  const berlin = zoneNamed('Europe/Berlin');
  const night = (a, b) => (instantAt(berlin, b, '06:00') - instantAt(berlin, a, '22:00')) / MINUTE;
  expect(night('2027-03-27', '2027-03-28')).toBe(420);
  expect(night('2027-10-30', '2027-10-31')).toBe(540);
  expect(toIso(instantAt(berlin, '2027-03-28', '02:30'))).toBe('2027-03-28T01:30:00.000Z');
  expect(toIso(instantAt(berlin, '2027-10-31', '02:30'))).toBe('2027-10-31T00:30:00.000Z');
});
