export const taskStatuses = ['todo', 'in_progress', 'review', 'done', 'cancelled'] as const;
export type TaskStatus = (typeof taskStatuses)[number];

export const taskPriorities = ['low', 'medium', 'high'] as const;
export type TaskPriority = (typeof taskPriorities)[number];

/**
 * `work`: progress, the checklist, files, and moves as far as review.
 * `manage`: the other fields, cancelling and requesting changes.
 * `approve`: the move to done.
 */
export const taskActions = ['work', 'manage', 'approve'] as const;
export type TaskAction = (typeof taskActions)[number];

/** Every move there is, with what it takes. The way forward comes first. */
const moves: Record<TaskStatus, Partial<Record<TaskStatus, TaskAction>>> = {
  todo: { in_progress: 'work', cancelled: 'manage' },
  in_progress: { review: 'work', cancelled: 'manage' },
  review: { done: 'approve', in_progress: 'manage', cancelled: 'manage' },
  done: {},
  cancelled: {},
};

export function isOpen(status: TaskStatus) {
  return status !== 'done' && status !== 'cancelled';
}

/** Undefined where there is no such move. */
export function actionNeededFor(from: TaskStatus, to: TaskStatus) {
  return moves[from][to];
}

/** Where the holder of these actions may move the task. */
export function movesOf({ status, actions }: { status: TaskStatus; actions: TaskAction[] }) {
  return Object.entries(moves[status])
    .filter(([, needed]) => actions.includes(needed))
    .map(([to]) => to as TaskStatus);
}

export function isRequestForChanges(from: TaskStatus, to: TaskStatus | undefined) {
  return from === 'review' && to === 'in_progress';
}
