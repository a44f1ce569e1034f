import { addDays, monthOf, rangeOfMonth, weekdayOf, type CalendarDate } from '../calendar';

export const taskRepeats = ['daily', 'weekdays', 'weekly', 'monthly'] as const;
export type TaskRepeat = (typeof taskRepeats)[number];

const dayOf = (date: CalendarDate) => Number(date.slice(8));

const fallsOn: Record<TaskRepeat, (date: CalendarDate, first: CalendarDate) => boolean> = {
  daily: () => true,
  weekdays: (date) => weekdayOf(date) <= 5,
  weekly: (date, first) => weekdayOf(date) === weekdayOf(first),
  monthly: (date, first) =>
    dayOf(date) === Math.min(dayOf(first), dayOf(rangeOfMonth(monthOf(date)).to)),
};

/** The earliest date, from `from` on, of a series that began on `first`. */
export function nextInSeries(repeat: TaskRepeat, first: CalendarDate, from: CalendarDate) {
  let date = from;
  while (!fallsOn[repeat](date, first)) date = addDays(date, 1);
  return date;
}
