import { addDays, type CalendarDate } from '@allone/domain/calendar';
import { isRequestForChanges, type Due, type TaskStatus } from '@allone/domain/tasks';

import { formatDate } from '@/platform/time';
import { t } from '@/text';
import type { Tone } from '@/ui/theme/tone';

export const statusTones: Record<TaskStatus, Tone> = {
  todo: 'neutral',
  in_progress: 'info',
  review: 'warning',
  done: 'brand',
  cancelled: 'neutral',
};

/** The key of a move's words. */
export const moveName = (from: TaskStatus, to: TaskStatus) =>
  isRequestForChanges(from, to) ? 'back' : to;

/** In the company's calendar, whatever the device's zone. Without `today`, never "Today". */
export function describeDue({ dueDate, dueTime }: Omit<Due, 'dueAt'>, today?: CalendarDate) {
  if (!dueDate) return t('tasks.noDue');
  const day = nameOfDay(dueDate, today);
  return dueTime ? `${day}, ${dueTime}` : day;
}

function nameOfDay(date: CalendarDate, today?: CalendarDate) {
  if (date === today) return t('common.today');
  if (today && date === addDays(today, 1)) return t('tasks.tomorrow');
  return formatDate(date, date.slice(0, 4) === today?.slice(0, 4) ? 'weekday' : 'full');
}
