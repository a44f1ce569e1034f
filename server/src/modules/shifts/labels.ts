import type { CalendarDate, DateRange } from '@allone/domain/calendar';

const dateFormat = new Intl.DateTimeFormat('en-GB', {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});

export const dateLabel = (date: CalendarDate) => dateFormat.format(new Date(date));

export function rangeLabel({ from, to }: DateRange) {
  return from === to ? dateLabel(from) : `${dateLabel(from)} – ${dateLabel(to)}`;
}

export function shiftLabel({ name, date }: { name: string; date: CalendarDate }) {
  return `${name}, ${dateLabel(date)}`;
}
