import {
  applyEdit,
  changesBetween,
  isRequestForChanges,
  problemWithChange,
  problemWithTask,
  type Task,
} from '@allone/domain/tasks';
import { addComment, storeComment } from '#modules/comments/index';
import { notify } from '#modules/notifications/index';
import { approversOf } from '#modules/staff/index';
import { conflict, invalid } from '#platform/errors';
import type { Input, Writing } from '#platform/features/index';
import { circleOf } from './circle';
import { markTasksStale, saveTask } from './store-task';
import { lockTask, presentTask } from './task-queries';
import { checkAssignee, refuseIf } from './task-rules';

type Request = Pick<Input<'PATCH /tasks/:id'>, 'params' | 'body'>;

const SERIES_MOVED_ON =
  'This task no longer repeats. If the next one has appeared, change the series there';

export async function updateTask(change: Writing, { params, body }: Request) {
  const { db, actor, company, now } = change;
  const { row, circle, task: before } = await lockTask(change, params.id);
  if (body.ifRepeating && !before.repeat) throw conflict('series_moved_on', SERIES_MOVED_ON);
  const after = applyEdit(before, body, { zone: company.zone, now });

  // Only what differs needs a right, so a client may send back fields that it did not touch.
  const changes = changesBetween(before, after);
  for (const one of changes) refuseIf(problemWithChange(before, one));
  refuseIf(problemWithTask(after));
  const requestsChanges = isRequestForChanges(before.status, after.status);
  if (requestsChanges && !body.comment) throw invalid('comment', 'Say what should be changed');
  const reassigned = after.assigneeId !== before.assigneeId;
  if (reassigned) await checkAssignee(change, after.assigneeId);

  if (changes.length > 0) await saveTask(change, row, after, changes);
  if (body.comment) {
    const comment = { parentType: 'task', parentId: after.id, text: body.comment } as const;
    // A request for changes has a notification of its own.
    await (requestsChanges ? storeComment(change, comment) : addComment(change, { body: comment }));
  }
  if (changes.length === 0) return before;

  const everyone = reassigned ? await circleOf(db, [before, after]) : circle;
  const task = presentTask(after, everyone, everyone.actionsOf(actor, after) ?? []);
  await tellOfEdit(change, before, task);
  markTasksStale(change, everyone);
  return task;
}

async function tellOfEdit(change: Writing, before: Task, after: Task) {
  const tell = (userIds: string[], what: string) =>
    notify(change, userIds, { kind: `tasks.${what}`, subjectId: after.id });
  const assignee = [after.assigneeId];

  if (after.assigneeId !== before.assigneeId) await tell(assignee, 'assigned');
  else if (after.dueAt !== before.dueAt) await tell(assignee, 'rescheduled');

  if (after.status === before.status) return;
  if (after.status === 'review') await tell(await reviewersOf(change, after), 'review');
  else if (isRequestForChanges(before.status, after.status)) await tell(assignee, 'returned');
  else if (after.closedAt) await tell([after.assigneeId, after.creatorId], after.status);
}

async function reviewersOf({ db }: Writing, { creator, assigneeId }: Task) {
  return creator.status === 'active' ? [creator.id] : approversOf(db, assigneeId);
}
