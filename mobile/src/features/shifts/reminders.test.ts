import { remindersFor } from './reminders';

const at = (time) => `2027-01-12T${time}:00.000Z`;
const shift = (start, end) => ({
  name: 'Shop',
  siteName: 'Riverside',
  startsAt: at(start),
  endsAt: at(end),
});

test('a stretch of work gets one reminder before and one after, unless that is past', () => {
  const shifts = [shift('01:00', '03:00'), shift('05:00', '09:00'), shift('09:00', '13:00')];
  const reminders = remindersFor(shifts, () => 7 * 60, Date.parse(at('02:00')));
  expect(reminders.map((one) => [new Date(one.at).toISOString(), one.title])).toEqual([
    [at('03:10'), 'Your shift has ended'],
    [at('04:30'), 'Your shift starts at 12:00'],
    [at('13:10'), 'Your shift has ended'],
  ]);
});
