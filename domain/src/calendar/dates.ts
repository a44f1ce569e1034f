import { DAY, fromIsoDate, toIsoDate } from './units';

/** `YYYY-MM-DD`. A date belongs to no zone, and dates sort as text. */
export type CalendarDate = string;

/** `YYYY-MM`. */
export type CalendarMonth = string;

export interface DateRange {
  from: CalendarDate;
  /** Included. */
  to: CalendarDate;
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return toIsoDate(fromIsoDate(date) + days * DAY);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (fromIsoDate(to) - fromIsoDate(from)) / DAY;
}

export function datesIn({ from, to }: DateRange): CalendarDate[] {
  const dates: CalendarDate[] = [];
  const last = fromIsoDate(to);
  for (let day = fromIsoDate(from); day <= last; day += DAY) dates.push(toIsoDate(day));
  return dates;
}

/** 1 for Monday to 7 for Sunday. */
export function weekdayOf(date: CalendarDate): number {
  return new Date(fromIsoDate(date)).getUTCDay() || 7;
}

/** The Monday to Sunday that holds the date. */
export function weekOf(date: CalendarDate): DateRange {
  const from = addDays(date, 1 - weekdayOf(date));
  return { from, to: addDays(from, 6) };
}

export function monthOf(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function addMonths(month: CalendarMonth, months: number): CalendarMonth {
  const first = new Date(`${month}-01`);
  return monthOf(toIsoDate(first.setUTCMonth(first.getUTCMonth() + months)));
}

export function rangeOfMonth(month: CalendarMonth): DateRange {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}
