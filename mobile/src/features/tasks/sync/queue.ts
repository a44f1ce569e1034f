import type { Person } from '@allone/domain/staff';
import type { NewTask, Task, TaskEdit } from '@allone/domain/tasks';

import { onCommentSent, withNewest, WORK_LANE } from '@/features/comments';
import { uploadMedia } from '@/features/media';
import { api, hasCode, isTemporary, type Upload } from '@/platform/api';
import { defineQueue, openQueuedFile, type OutboxItem } from '@/platform/outbox';
import { markStale, patchCachedList } from '@/platform/query';
import { isLive } from '@/platform/socket';
import { t } from '@/text';
import { toast } from '@/ui/overlay/toast';

import { cacheAttachments, cacheTask } from './cache';

/** Each holds the task as its author saw it, which is enough to show it in any list. */
export type QueuedChange = { task: Task } & (
  | { op: 'create'; fields: NewTask }
  | { op: 'edit'; edit: TaskEdit; assignee?: Person }
  | { op: 'attach'; uploadedKey?: string }
);

export type QueuedItem = OutboxItem<QueuedChange>;

export const taskQueue = defineQueue<QueuedChange>('task', (item, remember) =>
  send(item, remember).catch((error: unknown) => {
    // Its author may be on any screen by now.
    const { title } = item.payload.task;
    if (!isTemporary(error)) toast.error(t('tasks.refused.toast', { title }));
    throw error;
  }),
);

async function send(item: QueuedItem, remember: (payload: QueuedChange) => Promise<void>) {
  const { payload } = item;
  const params = { id: payload.task.id };
  const once = { idempotencyKey: item.id };

  if (payload.op === 'attach') {
    const key = payload.uploadedKey ?? (await uploadFileOf(item));
    await remember({ ...payload, uploadedKey: key });
    try {
      const file = await api('POST /tasks/:id/attachments', { params, body: { key } }, once);
      cacheAttachments(params.id, file);
    } catch (error) {
      // The server removes uploads that stay unused, so a retry starts from the file.
      if (hasCode(error, 'not_found')) await remember({ ...payload, uploadedKey: undefined });
      throw error;
    }
  } else if (payload.op === 'create') {
    cacheTask(await api('POST /tasks', { body: payload.fields }, once), { isNew: true });
  } else {
    cacheTask(await api('PATCH /tasks/:id', { params, body: payload.edit }, once));
  }
  // With a socket, the server says so itself.
  if (!isLive()) void markStale(['/tasks']);
}

async function uploadFileOf({ files }: QueuedItem) {
  const file = await openQueuedFile(files[0]!);
  const isPhoto = /^image\/(jpeg|png|webp)$/.test(file.type);
  return (await uploadMedia(file, isPhoto ? 'image' : 'file')).key;
}

export function queueChange(payload: QueuedChange) {
  return taskQueue.add({ lane: WORK_LANE, payload });
}

export async function queueFiles(task: Task, files: Upload[]) {
  const payload = { op: 'attach', task } as const;
  await Promise.all(
    files.map((file) => taskQueue.add({ lane: WORK_LANE, payload, files: [file] })),
  );
}

onCommentSent((comment) => {
  const timeline = { params: { id: comment.parentId } };
  patchCachedList('GET /tasks/:id/timeline', timeline, (entries, page) =>
    withNewest<(typeof entries)[number]>({ ...comment, type: 'comment' })(entries, page),
  );
});
