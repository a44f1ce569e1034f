import { dateIn } from '@allone/domain/calendar';
import { dueInput, nextInSeries, startTask } from '@allone/domain/tasks';
import { notify } from '#modules/notifications/index';
import type { Row } from '#platform/database/index';
import type { Change, Scope, Unattended } from '#platform/features/index';
import { newId } from '#platform/ids';
import { circleOf, type Circle } from './circle';
import { insertTask, markTasksStale } from './store-task';
import { lockAll } from './task-queries';

const REPEATS_PER_WRITE = 20;

const findLapsed = ({ db, company, now }: Scope) =>
  db
    .selectFrom('tasks')
    .select('id')
    .where('repeat', 'is not', null)
    .where('dueDate', '<', dateIn(company.zone, now))
    .limit(REPEATS_PER_WRITE)
    .execute();

/** Once a repeating task's day is over the next one appears, whatever became of the last. */
export async function repeatTasks(context: Unattended) {
  for (let due = await findLapsed(context); due.length > 0; due = await findLapsed(context)) {
    await context.write(async (change) => {
      const rows = await lockAll(change.db, due);
      const circle = await circleOf(change.db, rows);
      for (const row of rows) await continueSeries(change, row, circle);
      markTasksStale(change, circle);
    });
  }
}

async function continueSeries(change: Change, last: Row<'tasks'>, circle: Circle) {
  const { db, company, now } = change;
  const today = dateIn(company.zone, now);
  const { repeat, repeatsFrom, dueDate } = last;
  if (!repeat || !dueDate || dueDate >= today) return;
  await db.updateTable('tasks').set({ repeat: null }).where('id', '=', last.id).execute();

  // A leaver's series goes back to whoever set it up, and ends if they have left too.
  const assigneeId = [last.assigneeId, last.creatorId].find((id) => !circle.hasLeft(id));
  if (!assigneeId) return;

  const first = repeatsFrom ?? dueDate;
  const next = startTask(
    {
      id: newId(),
      title: last.title,
      description: last.description,
      assigneeId,
      dueAt: dueInput(company.zone, nextInSeries(repeat, first, today), last.dueTime),
      priority: last.priority,
      checklist: last.checklist.map((item) => ({ ...item, done: false })),
      repeat,
    },
    { id: last.creatorId, companyId: company.id },
    { zone: company.zone, now },
  );
  await insertTask(change, next, { repeatsFrom: first });
  await notify(change, [assigneeId], { kind: 'tasks.repeated', subjectId: next.id });
}
