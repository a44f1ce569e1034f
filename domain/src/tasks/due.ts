import {
  dateIn,
  endOfDay,
  HOUR,
  instantAt,
  timeIn,
  toIso,
  type CalendarDate,
  type Instant,
  type Zone,
} from '../calendar';
import type { Task } from './contract';
import { isOpen } from './status';

export type Due = Pick<Task, 'dueAt' | 'dueDate' | 'dueTime'>;

const DUE_SOON_BEFORE = 2 * HOUR;
const DUE_TODAY_AT = '08:00';

/** Reads an instant, or a date, which is due in the last millisecond of that company day. */
export function dueFrom(zone: Zone, due: string | null): Due {
  if (due === null) return { dueAt: null, dueDate: null, dueTime: null };
  if (!due.includes('T')) {
    return { dueAt: toIso(endOfDay(zone, due) - 1), dueDate: due, dueTime: null };
  }
  const at = Date.parse(due);
  return { dueAt: toIso(at), dueDate: dateIn(zone, at), dueTime: timeIn(zone, at) };
}

/** What to send as `dueAt` for a company date, with or without a time of day. */
export function dueInput(zone: Zone, date: CalendarDate, time: string | null) {
  return time ? toIso(instantAt(zone, date, time)) : date;
}

export function isPastDue({ dueAt }: Pick<Task, 'dueAt'>, now: Instant) {
  return dueAt !== null && now > Date.parse(dueAt);
}

export function isOverdue(task: Pick<Task, 'dueAt' | 'status'>, now: Instant) {
  return isOpen(task.status) && isPastDue(task, now);
}

/** When to speak up next: shortly before the task is due, or else as it becomes overdue. */
export function nextAlarm(zone: Zone, task: Due & Pick<Task, 'status'>, now: Instant) {
  if (!task.dueAt || !task.dueDate || !isOpen(task.status)) return null;
  const dueAt = Date.parse(task.dueAt);
  const soon = task.dueTime ? dueAt - DUE_SOON_BEFORE : instantAt(zone, task.dueDate, DUE_TODAY_AT);
  return soon > now ? soon : dueAt + 1;
}
