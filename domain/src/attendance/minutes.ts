import {
  addDays,
  endOfDay,
  instantAt,
  MINUTE,
  startOfDay,
  type CalendarDate,
  type Instant,
  type Zone,
} from '../calendar';
import type { Interval } from '../shifts';
import type { ShiftCopy } from './record';

export const NIGHT = { from: '22:00', to: '06:00' };

/** A date with the hours around it that tag minutes. It is the same for everyone in a company. */
export interface CompanyDate {
  date: CalendarDate;
  nights: Interval[];
  holidays: Interval[];
}

/** Work dated one day may begin on the evening before, and run on through the next. */
const REACH_IN_DAYS = [-1, 0, 1];

export function companyDate(zone: Zone, date: CalendarDate, holidays: CalendarDate[]): CompanyDate {
  const around = REACH_IN_DAYS.map((days) => addDays(date, days));
  return {
    date,
    nights: around.map((evening) => ({
      startsAt: instantAt(zone, evening, NIGHT.from),
      endsAt: instantAt(zone, addDays(evening, 1), NIGHT.to),
    })),
    holidays: around
      .filter((day) => holidays.includes(day))
      .map((day) => ({ startsAt: startOfDay(zone, day), endsAt: endOfDay(zone, day) })),
  };
}

export const wholeMinutes = (milliseconds: number) => Math.floor(milliseconds / MINUTE);

// A large company's month runs these a million times, so they build no lists on the way.

/** How much of the time from one instant to another lies inside the intervals. */
function lengthInside(from: Instant, to: Instant, intervals: Interval[]): number {
  let length = 0;
  for (const { startsAt, endsAt } of intervals) {
    length += Math.max(0, Math.min(to, endsAt) - Math.max(from, startsAt));
  }
  return length;
}

/** How much of the work lies both in the shifts' breaks and inside the intervals. */
function breaksInside(work: Interval, shifts: ShiftCopy[], intervals: Interval[]): number {
  let length = 0;
  for (const { breakStartsAt, breakEndsAt } of shifts) {
    if (breakStartsAt === null || breakEndsAt === null) continue;
    const from = Math.max(work.startsAt, breakStartsAt);
    length += lengthInside(from, Math.min(work.endsAt, breakEndsAt), intervals);
  }
  return length;
}

/** The shifts' length, less their unpaid breaks. */
export function paidMinutesOf(shifts: ShiftCopy[]): number {
  let length = 0;
  for (const { startsAt, endsAt, breakStartsAt, breakEndsAt } of shifts) {
    length += endsAt - startsAt - ((breakEndsAt ?? 0) - (breakStartsAt ?? 0));
  }
  return wholeMinutes(length);
}

/**
 * Shares out the minutes of one stretch of work. Each part is a difference of rounded totals, so
 * the parts always add up to `worked`.
 */
export function divideMinutes(
  work: Interval,
  worked: number,
  shifts: ShiftCopy[],
  day: CompanyDate,
) {
  const inShifts = lengthInside(work.startsAt, work.endsAt, shifts);
  const tagged = (hours: Interval[]) =>
    wholeMinutes(
      lengthInside(work.startsAt, work.endsAt, hours) - breaksInside(work, shifts, hours),
    );

  const payable = wholeMinutes(inShifts - breaksInside(work, shifts, [work]));
  const unpaidBreak = wholeMinutes(inShifts) - payable;
  return {
    payable,
    unpaidBreak,
    extra: worked - payable - unpaidBreak,
    night: tagged(day.nights),
    holiday: tagged(day.holidays),
  };
}
