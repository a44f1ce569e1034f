import { describeAction, describeValues } from './wording';

const [ann, stranger] = [1, 2].map((n) => `00000000-0000-7000-8000-00000000000${n}`);

test('an action and values that the app has never heard of read as words', () => {
  expect(describeAction('parkingSpace.given_back')).toBe('Parking space given back');

  const entry = {
    before: { holderIds: [], status: 'on_loan', covered: false, note: null },
    after: { holderIds: [ann, stranger], status: 'free', covered: true, note: 'by_gate' },
    names: { [ann]: 'Ann' },
  };
  expect(describeValues(entry, String)).toEqual([
    { label: 'Holders', text: 'none → Ann, unknown' },
    { label: 'Status', text: 'On loan → Free' },
    { label: 'Covered', text: 'No → Yes' },
    { label: 'Note', text: 'none → by_gate' },
  ]);

  const removed = { before: { lease: { from: '2027-01-31', endsAt: 5 } }, after: null, names: {} };
  expect(describeValues(removed, () => 'noon')).toEqual([
    { label: 'Lease', text: 'From 31 Jan 2027, Ends at noon' },
  ]);
});
