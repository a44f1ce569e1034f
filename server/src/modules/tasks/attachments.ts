import { problemWithChange, taskLimits } from '@allone/domain/tasks';
import { claimMedia, describeMedia, mediaHolders } from '#modules/media/index';
import type { Db } from '#platform/database/index';
import { invalid, notFound } from '#platform/errors';
import type { Input, Writing } from '#platform/features/index';
import { markTasksStale, recordChanges } from './store-task';
import { lockTask, visibleTasks } from './task-queries';
import { refuseIf } from './task-rules';

export async function attachmentsOf(db: Db, taskId: string) {
  const rows = await db
    .selectFrom('taskAttachments')
    .select('mediaKey')
    .where('taskId', '=', taskId)
    .orderBy('createdAt')
    .orderBy('mediaKey')
    .execute();
  const keys = rows.map(({ mediaKey }) => mediaKey);
  const media = await describeMedia(db, keys);
  return keys.flatMap((key) => media.get(key) ?? []);
}

export async function attachFile(
  change: Writing,
  { params, body }: Pick<Input<'POST /tasks/:id/attachments'>, 'params' | 'body'>,
) {
  const { task, circle } = await lockTask(change, params.id);
  const file = (await claimMedia(change, [body.key], { kind: 'file', field: 'key' }))[0]!;
  const attaching = { kind: 'attach', name: file.name } as const;
  refuseIf(problemWithChange(task, attaching));

  const attached = await attachmentsOf(change.db, task.id);
  if (attached.some(({ key }) => key === file.key)) return file;
  if (attached.length >= taskLimits.attachments) {
    throw invalid('key', `A task holds at most ${taskLimits.attachments} files`);
  }
  await change.db
    .insertInto('taskAttachments')
    .values({ taskId: task.id, mediaKey: file.key, createdAt: change.now })
    .execute();
  await recordChanges(change, task.id, [attaching]);
  markTasksStale(change, circle, `/tasks/${task.id}`);
  return file;
}

export async function detachFile(
  change: Writing,
  { params }: Input<'DELETE /tasks/:id/attachments/:key'>,
) {
  const { task, circle } = await lockTask(change, params.id);
  const file = (await attachmentsOf(change.db, task.id)).find(({ key }) => key === params.key);
  if (!file) throw notFound('File');
  const detaching = { kind: 'detach', name: file.name } as const;
  refuseIf(problemWithChange(task, detaching));

  await change.db
    .deleteFrom('taskAttachments')
    .where('taskId', '=', task.id)
    .where('mediaKey', '=', file.key)
    .execute();
  await recordChanges(change, task.id, [detaching]);
  markTasksStale(change, circle, `/tasks/${task.id}`);
}

const holdingsOf = (db: Db, keys: string[]) =>
  db
    .selectFrom('taskAttachments')
    .select(['taskId', 'mediaKey'])
    .where('mediaKey', 'in', keys)
    .execute();

export const taskMedia = mediaHolders.provide({
  async readable(context, keys) {
    const held = await holdingsOf(context.db, keys);
    if (held.length === 0) return [];
    const tasks = await visibleTasks(
      context,
      held.map(({ taskId }) => taskId),
    );
    return held
      .filter(({ taskId }) => tasks.some(({ id }) => id === taskId))
      .map(({ mediaKey }) => mediaKey);
  },
  referenced: async ({ db }, keys) => (await holdingsOf(db, keys)).map(({ mediaKey }) => mediaKey),
});
