import {
  addDays,
  addMonths,
  daysBetween,
  monthOf,
  rangeOfMonth,
  type CalendarDate,
  type DateRange,
} from '../calendar';

export const MAX_PERIOD_DAYS = 62;
export const MAX_CLEARED_AT_ONCE = 200;

export const exportLayouts = ['person', 'day', 'department'] as const;

/** The same day of another month, or that month's last. */
function monthsFrom(date: CalendarDate, months: number): CalendarDate {
  const month = addMonths(monthOf(date), months);
  const [same, last] = [`${month}${date.slice(7)}`, rangeOfMonth(month).to];
  return same < last ? same : last;
}

/** The next or previous pay period. One that lasts a month, as from the 26th to the 25th, stays so. */
export function periodBeside({ from, to }: DateRange, step: 1 | -1): DateRange {
  if (monthsFrom(from, 1) === addDays(to, 1)) {
    return step === 1
      ? { from: addDays(to, 1), to: addDays(monthsFrom(from, 2), -1) }
      : { from: monthsFrom(from, -1), to: addDays(from, -1) };
  }
  const days = step * (daysBetween(from, to) + 1);
  return { from: addDays(from, days), to: addDays(to, days) };
}
