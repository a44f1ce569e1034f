import type { TaskDetail } from '@allone/domain/tasks';
import type { Input, Reading } from '#platform/features/index';
import { attachmentsOf } from './attachments';
import { mayReadSource } from './source';
import { requireTask } from './task-queries';

export async function getTask(
  context: Reading,
  { params }: Input<'GET /tasks/:id'>,
): Promise<TaskDetail> {
  const { row, task } = await requireTask(context, params.id);
  return {
    ...task,
    attachments: await attachmentsOf(context.db, task.id),
    source: row.source && (await mayReadSource(context, row.source)) ? row.source : null,
  };
}
