import { sumBy } from 'es-toolkit';
import {
  addDays,
  endOfDay,
  instantAt,
  MINUTE,
  startOfDay,
  type CalendarDate,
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

const lengthOf = (intervals: Interval[]) =>
  sumBy(intervals, ({ startsAt, endsAt }) => endsAt - startsAt);

/** The parts of the intervals that lie inside the others. */
function partsInside(intervals: Interval[], others: Interval[]): Interval[] {
  const parts: Interval[] = [];
  for (const interval of intervals) {
    for (const other of others) {
      const startsAt = Math.max(interval.startsAt, other.startsAt);
      const endsAt = Math.min(interval.endsAt, other.endsAt);
      if (startsAt < endsAt) parts.push({ startsAt, endsAt });
    }
  }
  return parts;
}

function breaksOf(shifts: ShiftCopy[]): Interval[] {
  return shifts.flatMap(({ breakStartsAt: startsAt, breakEndsAt: endsAt }) =>
    startsAt === null || endsAt === null ? [] : [{ startsAt, endsAt }],
  );
}

/** The shifts' length, less their unpaid breaks. */
export function paidMinutesOf(shifts: ShiftCopy[]): number {
  return wholeMinutes(lengthOf(shifts) - lengthOf(breaksOf(shifts)));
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
  const inShifts = lengthOf(partsInside([work], shifts));
  const inBreaks = partsInside([work], breaksOf(shifts));
  const tagged = (hours: Interval[]) =>
    wholeMinutes(lengthOf(partsInside([work], hours)) - lengthOf(partsInside(inBreaks, hours)));

  const payable = wholeMinutes(inShifts - lengthOf(inBreaks));
  const unpaidBreak = wholeMinutes(inShifts) - payable;
  return {
    payable,
    unpaidBreak,
    extra: worked - payable - unpaidBreak,
    night: tagged(day.nights),
    holiday: tagged(day.holidays),
  };
}
