import type { Instant } from '../calendar';
import type { Task } from './contract';

/** Later than any instant that a task can hold. */
const BAND = 10 ** 13;

/** Places below this belong to open tasks with a due date, and are their due instants. */
export const FIRST_UNDATED_PLACE = BAND;
export const FIRST_CLOSED_PLACE = 2 * BAND;

export const placeWhenClosedAt = (closedAt: Instant) => 3 * BAND - closedAt;

/**
 * Every list has one order: open tasks by due date, then undated ones, then closed ones, the last
 * two newest first. As one number it lets one index serve the order and the filters on time.
 */
export function placeInList(task: Pick<Task, 'dueAt' | 'createdAt' | 'closedAt'>): number {
  if (task.closedAt) return placeWhenClosedAt(Date.parse(task.closedAt));
  return task.dueAt ? Date.parse(task.dueAt) : FIRST_CLOSED_PLACE - Date.parse(task.createdAt);
}
