import fc from 'fast-check';
import { expect, test } from 'vitest';
import { judgeEligibility } from './eligibility';

const north = (metres) => ({ lat: 10 + metres / ((6_371_000 * Math.PI) / 180), lng: 106 });
const siteAt = (id, metres) => ({ id, ...north(metres), radiusM: 100, wifiNames: ['Office'] });
const office = siteAt('office', 0);

const evidence = (metres, accuracyM, wifiName = null, mock = false) => ({
  position: metres === null ? null : { ...north(metres), accuracyM },
  wifiName,
  mock,
});

test.for([
  [100, 100, null, { allowed: true, method: 'gps', flags: [] }],
  [100.1, 10, null, { allowed: false, reason: 'too_far', distanceM: 101 }],
  [20, 101, null, { allowed: false, reason: 'imprecise' }],
  [20, null, 'Cafe', { allowed: false, reason: 'imprecise' }],
  [20, 0, null, { allowed: false, reason: 'imprecise' }],
  [20, 150, 'Office', { allowed: true, method: 'wifi', flags: [] }],
  [20, 10, 'Office', { allowed: true, method: 'both', flags: [] }],
  [null, null, 'Office', { allowed: true, method: 'wifi', flags: ['wifi_name_only'] }],
  [8000, 10, 'Office', { allowed: true, method: 'wifi', flags: ['gps_disagrees'] }],
  [null, null, 'office', { allowed: false, reason: 'no_position' }],
  [null, null, '', { allowed: false, reason: 'no_position' }],
])('%s m away, accuracy %s, Wi-Fi %s', ([metres, accuracyM, wifiName, expected]) => {
  expect(judgeEligibility(evidence(metres, accuracyM, wifiName), [office])).toMatchObject(expected);
});

test('of overlapping sites the rostered one wins, then the nearest', () => {
  const sites = [office, siteAt('annex', 120)];
  expect(judgeEligibility(evidence(70, 10), sites).site.id).toBe('annex');
  expect(judgeEligibility(evidence(70, 10), sites, 'office').site.id).toBe('office');
});

test('of branches that share a Wi-Fi name, the one that GPS agrees with wins', () => {
  const sites = [office, siteAt('branch', 8000)];
  expect(judgeEligibility(evidence(8000, 10, 'Office'), sites, 'office').site.id).toBe('branch');
});

test('a punch is allowed exactly when it is genuine, and near and precise or on the Wi-Fi', () => {
  const anything = [
    fc.option(fc.integer({ min: 0, max: 300 })),
    fc.option(fc.integer({ min: 1, max: 200 })),
    fc.constantFrom(null, 'Office', 'Cafe'),
    fc.boolean(),
  ];
  fc.assert(
    fc.property(...anything, (metres, accuracyM, wifiName, mock) => {
      const byGps = metres !== null && metres <= 100 && accuracyM !== null && accuracyM <= 100;
      const verdict = judgeEligibility(evidence(metres, accuracyM, wifiName, mock), [office]);
      expect(verdict.allowed).toBe(!mock && (byGps || wifiName === 'Office'));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
