import type { Person } from '@allone/domain/staff';
import { commentLimits } from '@allone/domain/comments';
import {
  isRequestForChanges,
  movesOf,
  problemWithChange,
  type Task,
  type TaskEdit,
  type TaskStatus,
} from '@allone/domain/tasks';

import { t } from '@/text';
import { askText, chooseAction, confirm } from '@/ui/overlay/ask';
import { showFailure } from '@/ui/overlay/show-failure';
import { toast } from '@/ui/overlay/toast';

import { moveName } from '../wording';
import { queueChange } from './queue';

export function editTask(task: Task, edit: TaskEdit, assignee?: Person) {
  return queueChange({ op: 'edit', task, edit, assignee }).catch(showFailure);
}

/** Asks what the move needs, or says why it cannot be made. */
export async function moveTask(task: Task, status: TaskStatus) {
  const problem = problemWithChange(task, { kind: 'status', from: task.status, status });
  if (problem) return void toast.error(problem.message);

  if (isRequestForChanges(task.status, status)) {
    const comment = await askText({
      title: t('tasks.moves.back'),
      label: t('tasks.whatToChange'),
      confirmLabel: t('comments.send'),
      maxLength: commentLimits.text,
    });
    if (comment) await editTask(task, { status, comment });
  } else if (status !== 'cancelled' || (await confirmCancelling(task))) {
    await editTask(task, { status });
  }
}

function confirmCancelling({ title, repeat }: Task) {
  return confirm({
    title: t('tasks.cancelQuestion', { title }),
    message: t(repeat ? 'tasks.cancelRepeatHelp' : 'tasks.cancelHelp'),
    confirmLabel: t('tasks.moves.cancelled'),
    cancelLabel: t('tasks.keep'),
    danger: true,
  });
}

export async function chooseMove(task: Task) {
  const status = await chooseAction({
    title: task.title,
    actions: movesOf(task).map((to) => ({
      value: to,
      label: t(`tasks.moves.${moveName(task.status, to)}`),
      danger: to === 'cancelled',
    })),
  });
  if (status) await moveTask(task, status);
}
