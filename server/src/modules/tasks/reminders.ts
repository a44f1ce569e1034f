import { HOUR } from '@allone/domain/calendar';
import { isOverdue, mayRemind } from '@allone/domain/tasks';
import { notificationSubjects, notify, notifyEach } from '#modules/notifications/index';
import { conflict, forbidden } from '#platform/errors';
import type { Change, Input, Scope, Unattended, Writing } from '#platform/features/index';
import { markTasksStale, recordChanges } from './store-task';
import { lockAll, lockTask, visibleTasks } from './task-queries';

const PAUSE_BETWEEN_REMINDERS = HOUR;
const ALARMS_PER_WRITE = 200;

export async function remindAssignee(change: Writing, { params }: Input<'POST /tasks/:id/remind'>) {
  const { db, actor, now } = change;
  const { row, task, circle } = await lockTask(change, params.id);
  if (!mayRemind(actor, task)) throw forbidden('Only the creator or a manager can send a reminder');
  if (!isOverdue(task, now)) throw conflict('not_overdue', 'This task is not overdue');
  if (task.assignee.status === 'disabled') {
    throw conflict('assignee_left', `${task.assignee.fullName} has left. Reassign the task`);
  }
  if (row.remindedAt !== null && now < row.remindedAt + PAUSE_BETWEEN_REMINDERS) {
    throw conflict('just_reminded', `${task.assignee.fullName} was reminded within the last hour`);
  }

  await db.updateTable('tasks').set({ remindedAt: now }).where('id', '=', task.id).execute();
  await recordChanges(change, task.id, [{ kind: 'reminded' }]);
  await notify(change, [task.assigneeId], { kind: 'tasks.reminded', subjectId: task.id });
  markTasksStale(change, circle, `/tasks/${task.id}/timeline`);
}

const findRinging = ({ db, now }: Scope) =>
  db.selectFrom('tasks').select('id').where('alarmAt', '<=', now).limit(ALARMS_PER_WRITE).execute();

export async function soundAlarms(context: Unattended) {
  for (let due = await findRinging(context); due.length > 0; due = await findRinging(context)) {
    await context.write((change) => ring(change, due));
  }
}

async function ring(change: Change, candidates: { id: string }[]) {
  const { db, now } = change;
  const rows = await lockAll(db, candidates);
  const ringing = rows.filter(({ alarmAt }) => alarmAt !== null && alarmAt <= now);
  const overdue = ringing.filter(({ place }) => place < now);
  const soon = ringing.filter(({ place }) => place >= now);

  await notifyEach(change, [
    ...soon.map(({ id, assigneeId }) => ({
      kind: 'tasks.dueSoon' as const,
      subjectId: id,
      userIds: [assigneeId],
    })),
    ...overdue.map(({ id, assigneeId, creatorId }) => ({
      kind: 'tasks.overdue' as const,
      subjectId: id,
      userIds: [assigneeId, creatorId],
    })),
  ]);

  const update = (tasks: { id: string }[]) =>
    db.updateTable('tasks').where(
      'id',
      'in',
      tasks.map(({ id }) => id),
    );
  await update(soon)
    .set((task) => ({ alarmAt: task('dueAt', '+', 1) }))
    .execute();
  await update(overdue).set({ alarmAt: null }).execute();
  change.markStale(
    overdue.map(({ assigneeId }) => assigneeId),
    '/tasks/counts',
  );
}

export const taskSubjects = notificationSubjects.provide({
  kinds: [
    'tasks.assigned',
    'tasks.rescheduled',
    'tasks.commented',
    'tasks.mentioned',
    'tasks.review',
    'tasks.returned',
    'tasks.done',
    'tasks.cancelled',
    'tasks.dueSoon',
    'tasks.overdue',
    'tasks.reminded',
    'tasks.repeated',
  ],
  async describe(context, ids) {
    const tasks = await visibleTasks(context, ids);
    return new Map(tasks.map(({ id, title }) => [id, { title, path: `/tasks/${id}` }]));
  },
});
