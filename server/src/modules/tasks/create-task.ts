import { problemWithTask, startTask } from '@allone/domain/tasks';
import { notify } from '#modules/notifications/index';
import { notFound } from '#platform/errors';
import type { Input, Writing } from '#platform/features/index';
import { newId } from '#platform/ids';
import { circleOf } from './circle';
import { mayReadSource } from './source';
import { insertTask, markTasksStale } from './store-task';
import { presentTask } from './task-queries';
import { checkAssignee, refuseIf } from './task-rules';

export async function createTask(change: Writing, { body }: Pick<Input<'POST /tasks'>, 'body'>) {
  const { db, actor, company, now } = change;
  const creator = { id: actor.id, companyId: company.id };
  const task = startTask({ ...body, id: body.id ?? newId() }, creator, { zone: company.zone, now });
  refuseIf(problemWithTask(task));
  await checkAssignee(change, task.assigneeId);
  if (body.source && !(await mayReadSource(change, body.source))) throw notFound('Message');

  await insertTask(change, task, { source: body.source });
  await notify(change, [task.assigneeId], { kind: 'tasks.assigned', subjectId: task.id });
  const circle = await circleOf(db, [task]);
  markTasksStale(change, circle);
  return presentTask(task, circle, circle.actionsOf(actor, task) ?? []);
}
