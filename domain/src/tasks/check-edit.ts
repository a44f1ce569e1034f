import type { TaskChange, TaskRecord } from './contract';
import { taskLimits } from './limits';
import { actionNeededFor, isOpen, type TaskAction, type TaskStatus } from './status';

export type TaskProblem =
  | { kind: 'invalid'; field: string; message: string }
  | { kind: 'forbidden' | 'task_closed' | 'no_such_move'; message: string };

export const NEEDS_DUE_DATE = 'A repeating task needs a due date';

const statusWords: Record<TaskStatus, string> = {
  todo: 'to do',
  in_progress: 'in progress',
  review: 'in review',
  done: 'done',
  cancelled: 'cancelled',
};

const workersChanges: TaskChange['kind'][] = ['progress', 'tick', 'checklist', 'attach', 'detach'];

const notAllowed: Record<TaskAction, string> = {
  work: 'Only the assignee, the creator or their manager can work on this task',
  manage: 'Only the creator or a manager can make this change',
  approve: 'Only the creator, or a manager who is not the assignee, can mark this task done',
};

/** Why the holder of these actions cannot make this change to the task, if they cannot. */
export function problemWithChange(
  { status, actions }: { status: TaskStatus; actions: TaskAction[] },
  change: TaskChange,
): TaskProblem | null {
  // A series outlives its latest task, so it can still be stopped from there.
  const stopsSeries = change.kind === 'repeat' && change.repeat === null;
  if (!isOpen(status) && !stopsSeries) {
    const message = `This task is ${statusWords[status]} and can no longer be changed`;
    return { kind: 'task_closed', message };
  }

  let needed: TaskAction = workersChanges.includes(change.kind) ? 'work' : 'manage';
  if (change.kind === 'status') {
    const forMove = actionNeededFor(status, change.status);
    if (!forMove) {
      const message = `A task cannot move from “${statusWords[status]}” to “${statusWords[change.status]}”`;
      return { kind: 'no_such_move', message };
    }
    needed = forMove;
  }
  return actions.includes(needed) ? null : { kind: 'forbidden', message: notAllowed[needed] };
}

/** The rules that span fields, or that a run of edits could break. */
export function problemWithTask({ checklist, repeat, dueAt }: TaskRecord): TaskProblem | null {
  if (checklist.length > taskLimits.checklistItems) {
    const message = `Use at most ${taskLimits.checklistItems} items`;
    return { kind: 'invalid', field: 'checklist', message };
  }
  if (new Set(checklist.map(({ id }) => id)).size < checklist.length) {
    return { kind: 'invalid', field: 'checklist', message: 'Give each item its own id' };
  }
  if (repeat && !dueAt) {
    return { kind: 'invalid', field: 'repeat', message: NEEDS_DUE_DATE };
  }
  return null;
}
