import { linkedDate } from './linked-date';

test.each(['2027-01-31', '2028-02-29'])('%s is a date', (text) => {
  expect(linkedDate(text)).toBe(text);
});

test.each([undefined, '', 'today', '2027-02-30', '2027-13-01', '2027-1-1', '0000-01-01'])(
  '%s is none',
  (text) => expect(linkedDate(text)).toBeUndefined(),
);
