import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, dateIn, datesIn, HOUR, MINUTE, SECOND, startOfDay, timeIn } from '../calendar';
import { overlaps, shiftOn } from '../shifts';
import { zoneNamed } from '../zones';
import { personDay } from './day';
import { sumFigures } from './figures';
import { knownShifts, planRecord } from './matching';
import { companyDate } from './minutes';
import { minutesWorkedOn } from './record';

// Each week but the first holds a clock change, of an hour or of half an hour, at 02:00 or midnight.
const weeks = [
  ['Asia/Kathmandu', '2027-01-29'],
  ['Europe/Berlin', '2027-03-26'],
  ['America/New_York', '2027-11-05'],
  ['America/Santiago', '2027-09-03'],
  ['Australia/Lord_Howe', '2027-04-02'],
];

const clock = (minutes) => timeIn(() => 0, minutes * MINUTE);
const quarters = (min, max) => fc.integer({ min, max }).map((count) => count * 15);

const shiftShape = fc.record({
  day: fc.nat(3),
  start: quarters(0, 95),
  length: quarters(12, 56),
  hasBreak: fc.boolean(),
});

/** A person's week: random shifts, and random stretches of work that are punched as they happen. */
const week = (step) =>
  fc
    .record({
      place: fc.constantFrom(...weeks),
      shapes: fc.array(shiftShape, { maxLength: 8 }),
      stretches: fc.array(fc.tuple(fc.nat((14 * HOUR) / step), fc.nat((18 * HOUR) / step)), {
        maxLength: 6,
      }),
      holiday: fc.nat(4),
    })
    .map(({ place: [name, first], shapes, stretches, holiday }) => {
      const zone = zoneNamed(name);
      const dates = datesIn({ from: addDays(first, -1), to: addDays(first, 10) });
      const shifts = [];
      for (const { day, start, length, hasBreak } of shapes) {
        const [breakStart, breakEnd] = hasBreak
          ? [clock(start + 75), clock(start + 105)]
          : [null, null];
        const plan = {
          startTime: clock(start),
          endTime: clock(start + length),
          breakStart,
          breakEnd,
        };
        const shift = shiftOn(zone, addDays(first, day), plan);
        if (!shifts.some((other) => overlaps(other, shift))) shifts.push(shift);
      }
      shifts.sort((a, b) => a.startsAt - b.startsAt);

      const schedule = dates.map((date) => {
        return {
          date,
          shifts: shifts.filter((shift) => shift.date === date),
          leave: [],
          holiday: null,
        };
      });
      const person = {
        startDate: null,
        lastDay: null,
        attendanceExempt: false,
        earlierTerms: [],
        earlierEmployments: [],
      };
      const facts = { person, schedule, records: [], requests: [] };
      let now = startOfDay(zone, first);
      for (const [gap, length] of stretches) {
        const checkInAt = now + gap * step;
        const plan = planRecord(zone, knownShifts(facts, checkInAt), checkInAt);
        now = Math.min(checkInAt + length * step, plan.closesAt - step);
        facts.records.push({
          ...plan,
          checkInAt,
          checkOutAt: now,
          isOpen: false,
          flags: [],
          review: null,
        });
      }

      const holidays = [addDays(first, holiday)];
      const dayAt = (date, at) => personDay(facts, companyDate(zone, date, holidays), at);
      const end = startOfDay(zone, dates.at(-1));
      return { zone, shifts, facts, holidays, dayAt, days: dates.map((date) => dayAt(date, end)) };
    });

test('no minute is counted twice or lost, whatever the zone, the shifts and the seconds', () => {
  fc.assert(
    fc.property(week(SECOND), ({ facts, shifts, days }) => {
      const total = sumFigures(days.map(({ figures }) => figures));
      expect(total.worked).toBe(
        facts.records.reduce((sum, record) => sum + minutesWorkedOn(record), 0),
      );
      expect(days.flatMap((day) => day.shifts)).toHaveLength(shifts.length);

      for (const { figures } of days) {
        const { worked, payable, unpaidBreak, extraUnapproved: extra } = figures;
        expect(payable + unpaidBreak + extra).toBe(worked);
        expect(Math.min(...Object.values(figures))).toBeGreaterThanOrEqual(0);
        expect(payable + figures.absent).toBeLessThanOrEqual(figures.scheduled);
        expect(Math.max(figures.night, figures.holiday)).toBeLessThanOrEqual(worked);
      }
    }),
    { seed: 5, numRuns: 250 },
  );
});

test('the figures equal a count made by walking through the week, minute by minute', () => {
  const STEP = 5 * MINUTE;
  fc.assert(
    fc.property(week(STEP), ({ zone, facts, holidays, days }) => {
      const expected = { worked: 0, payable: 0, unpaidBreak: 0, night: 0, holiday: 0 };
      for (const record of facts.records) {
        // A record is paid for the shifts that were attended on the dates that it is a part of.
        const attended = days
          .filter((day) => day.records.some((entry) => entry.record === record))
          .flatMap((day) => day.shifts.filter(({ outcome }) => outcome === 'attended'));
        for (let at = record.checkInAt; at < record.checkOutAt; at += STEP) {
          const { shift } =
            attended.find(({ shift }) => shift.startsAt <= at && at < shift.endsAt) ?? {};
          expected.worked += 5;
          if (shift?.breakStartsAt <= at && at < shift.breakEndsAt) {
            expected.unpaidBreak += 5;
            continue;
          }
          if (shift) expected.payable += 5;
          if (timeIn(zone, at) >= '22:00' || timeIn(zone, at) < '06:00') expected.night += 5;
          if (holidays.includes(dateIn(zone, at))) expected.holiday += 5;
        }
      }
      expect(sumFigures(days.map(({ figures }) => figures))).toMatchObject(expected);
    }),
    { seed: 5, numRuns: 200 },
  );
});

test('a day stays the same until the instant that it names', () => {
  fc.assert(
    fc.property(week(MINUTE), fc.nat(96), ({ facts, dayAt, days }, hours) => {
      const last = facts.records.at(-1);
      if (!last) return;
      Object.assign(last, { checkOutAt: null, isOpen: true });
      const now = last.checkInAt + hours * 15 * MINUTE;
      for (const { date } of days) {
        const day = dayAt(date, now);
        const { standing, shifts, figures } = dayAt(
          date,
          (day.changesAt ?? Number.MAX_SAFE_INTEGER) - 1,
        );
        expect([standing, shifts, figures]).toEqual([day.standing, day.shifts, day.figures]);
      }
    }),
    { seed: 5, numRuns: 150 },
  );
});
