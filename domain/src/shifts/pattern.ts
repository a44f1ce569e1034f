import { daysBetween, type CalendarDate, type Zone } from '../calendar';
import { shiftOn, type Shift, type ShiftPlan, type ShiftTimes } from './shift';

/** The last date of what has no end. */
export const OPEN_END: CalendarDate = '9999-12-31';

export const MAX_CYCLE_DAYS = 56;
export const MAX_CREWS = 6;

/** A cycle of days, which repeats. A weekly pattern has seven and starts on a Monday. */
export interface Cycle<Day> {
  /** A date on which the first crew works the cycle's first day. */
  startsOn: CalendarDate;
  crews: number;
  days: (Day | null)[];
}

/** A pattern as it stands from one date until its next version. */
export interface PatternVersion extends Cycle<ShiftPlan> {
  fromDate: CalendarDate;
}

/** Crews are numbered from 1, and spread evenly over the cycle. */
export function cycleDayOn<Day>(cycle: Cycle<Day>, crew: number, date: CalendarDate): Day | null {
  const { length } = cycle.days;
  const position =
    daysBetween(cycle.startsOn, date) + (crew - 1) * Math.floor(length / cycle.crews);
  return cycle.days[((position % length) + length) % length] ?? null;
}

/** A crew's shift on each of the dates, or null on a day off. The versions come oldest first. */
export function expandPattern(
  zone: Zone,
  versions: PatternVersion[],
  crew: number,
  dates: CalendarDate[],
): (Shift | null)[] {
  return dates.map((date) => {
    const version = versions.filter(({ fromDate }) => fromDate <= date).at(-1);
    const plan = version && cycleDayOn(version, crew, date);
    return plan ? shiftOn(zone, date, plan) : null;
  });
}

/** The position of the first day whose shift starts before the previous night's has ended. */
export function firstClashIn(days: (ShiftTimes | null)[]): number | null {
  const position = days.findIndex((day, index) => {
    const before = days.at(index - 1);
    return day && before && before.endTime < before.startTime && day.startTime < before.endTime;
  });
  return position < 0 ? null : position;
}
