import type { Instant } from '@allone/domain/calendar';
import { isOpen, isOverdue, type Task, type TaskFilter } from '@allone/domain/tasks';

interface Viewer {
  userId: string | undefined;
  now: Instant;
  /** The server put the task in this list. */
  wasListed: boolean;
}

/** Whether a task that was changed here belongs in a list. What only the server knows, stands. */
export function fitsFilter(task: Task, filter: TaskFilter, { userId, now, wasListed }: Viewer) {
  const { view = 'all', status, priority, assigneeId, overdue, dueDate } = filter;
  if (!wasListed && (filter.q || filter.departmentId || filter.finishedOn)) return false;

  const inView = {
    all: true,
    mine: task.assigneeId === userId,
    assigned: task.creatorId === userId && task.assigneeId !== userId,
    review: task.status === 'review' && (wasListed || task.creatorId === userId),
  }[view];
  return (
    inView &&
    (!status || (status === 'open' ? isOpen(task.status) : status === task.status)) &&
    (!priority || priority === task.priority) &&
    (!assigneeId || assigneeId === task.assigneeId) &&
    (!dueDate || dueDate === task.dueDate) &&
    (overdue === undefined || overdue === isOverdue(task, now))
  );
}
