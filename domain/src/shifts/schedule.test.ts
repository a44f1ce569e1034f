import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../calendar';
import { zoneNamed } from '../zones';
import { firstClashIn, OPEN_END } from './pattern';
import { scheduleBuilder } from './schedule';
import { overlaps, scheduledMinutes, shiftOn, timesProblem } from './shift';

const zone = zoneNamed('Europe/Berlin');
const plan = (startTime, endTime, breakStart = null, breakEnd = null) => {
  return { templateId: 't', name: 'Shift', siteId: 's', startTime, endTime, breakStart, breakEnd };
};

test('a night is as long as the clocks make it', () => {
  const night = (date) => scheduledMinutes(shiftOn(zone, date, plan('22:00', '06:00')));
  expect(['2027-01-11', '2027-03-27', '2027-10-30'].map(night)).toEqual([480, 420, 540]);
});

test('a break lies inside its shift, past midnight too', () => {
  expect(timesProblem(plan('22:00', '06:00', '23:45', '00:15'))).toBeNull();
  expect(timesProblem(plan('22:00', '06:00', '12:00', '13:00'))[0]).toBe('breakStart');
  expect(timesProblem(plan('08:00', '17:00', '16:00', '18:00'))[0]).toBe('breakEnd');
  expect(timesProblem(plan('08:00', '08:00'))[0]).toBe('endTime');
});

test('a cycle clashes with itself where it wraps round', () => {
  expect(firstClashIn([plan('05:00', '13:00'), null, plan('22:00', '06:00')])).toBe(0);
  expect(firstClashIn([plan('06:00', '14:00'), null, plan('22:00', '06:00')])).toBeNull();
});

test('no pattern double-books a person, and a day is the same in any range', () => {
  const plans = fc.constantFrom(
    plan('05:00', '13:00'),
    plan('14:00', '22:00'),
    plan('22:00', '06:00'),
  );
  const range = { from: '2027-03-22', to: '2027-04-04' };
  const cycle = fc.array(fc.option(plans), { minLength: 3, maxLength: 9 });

  const holds = fc.property(cycle, fc.nat(2), plans, fc.nat(13), (days, crew, extra, offset) => {
    const date = addDays(range.from, offset);
    const versions = [{ fromDate: '2027-01-01', startsOn: '2027-03-29', crews: 3, days }];
    const calendar = { zone, holidays: new Map(), versionsOf: () => versions };
    const patterns = [{ patternId: 'p', crew: crew + 1, from: '2027-01-01', to: OPEN_END }];
    const facts = { patterns, added: [shiftOn(zone, date, extra)], skipped: [], leave: [] };

    const all = scheduleBuilder(calendar, range)(facts);
    const shifts = all.flatMap((day) => day.shifts);
    expect(shifts).toContain(facts.added[0]);
    expect(
      shifts.filter((shift, index) => index > 0 && overlaps(shift, shifts[index - 1])),
    ).toEqual([]);
    expect(scheduleBuilder(calendar, { from: date, to: date })(facts)).toEqual([all[offset]]);
  });
  fc.assert(holds, { seed: 2027, numRuns: 200 });
});
