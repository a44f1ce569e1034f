import type { CalendarDate, CalendarMonth, DateRange } from '@allone/domain/calendar';
import { format } from 'date-fns/format';
import { mapValues, memoize, uniq } from 'es-toolkit';

import { t } from '@/text';

const datePatterns = {
  /** 11 Jan */
  short: 'd MMM',
  /** Mon 11 Jan */
  weekday: 'EEE d MMM',
  /** 11 Jan 2027 */
  full: 'd MMM yyyy',
  /** Monday 11 January */
  long: 'EEEE d MMMM',
};

export type DateStyle = keyof typeof datePatterns;

// Noon exists on every day in the device's own zone, which is the one that date-fns prints.
const noonOf = (date: CalendarDate) => new Date(`${date}T12:00:00`);

// A table asks for the same few days in every row.
const formatters = mapValues(datePatterns, (pattern) =>
  memoize((date: CalendarDate) => format(noonOf(date), pattern)),
);

export function formatDate(date: CalendarDate, style: DateStyle = 'full'): string {
  return formatters[style](date);
}

/** `Thu 14 Jan – Fri 15 Jan`, or the one day. */
export function formatRange({ from, to }: DateRange, style: DateStyle = 'weekday'): string {
  return uniq([from, to])
    .map((date) => formatDate(date, style))
    .join(' – ');
}

export function formatMonth(month: CalendarMonth): string {
  return format(noonOf(`${month}-01`), 'MMMM yyyy');
}

/** `8 h 5 min`. */
export function formatDuration(totalMinutes: number): string {
  const whole = Math.floor(Math.abs(totalMinutes));
  const [hours, minutes] = [Math.floor(whole / 60), whole % 60];
  const sign = totalMinutes <= -1 ? '−' : '';
  if (hours === 0) return sign + t('units.minutes', { minutes });
  if (minutes === 0) return sign + t('units.hours', { hours });
  return sign + t('units.hoursAndMinutes', { hours, minutes });
}
