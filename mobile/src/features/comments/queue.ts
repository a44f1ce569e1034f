import type { Comment, CommentParent } from '@allone/domain/comments';
import type { Mention } from '@allone/domain/mentions';
import { differenceBy } from 'es-toolkit';

import { api } from '@/platform/api';
import { createListeners } from '@/platform/listeners';
import { defineQueue, useQueued } from '@/platform/outbox';
import { patchCachedList } from '@/platform/query';
import { t } from '@/text';
import { toast } from '@/ui/overlay/toast';

/** Shared with task edits, so that a comment never overtakes the task that it is on. */
export const WORK_LANE = 'tasks';

export interface QueuedComment extends CommentParent {
  text: string;
  mentions: Mention[];
}

const sentListeners = createListeners<(comment: Comment) => void>();

/** For a list of another feature that shows comments among its own entries. */
export const onCommentSent = sentListeners.add;

export const commentQueue = defineQueue<QueuedComment>('comment', async ({ id, payload }) => {
  const { mentions, parentType, parentId, text } = payload;
  const body = { id, parentType, parentId, text, mentionIds: mentions.map(({ userId }) => userId) };
  const comment = await api('POST /comments', { body }, { idempotencyKey: id });

  const list = { params: { parentId }, query: { parentType } };
  patchCachedList('GET /comments/:parentId', list, withNewest(comment));
  for (const listener of sentListeners.all()) listener(comment);

  const [untold] = differenceBy(mentions, comment.mentions, ({ userId }) => userId);
  if (untold) toast.info(t('comments.notTold', { name: untold.name }));
});

/** A patch for a cached list that runs newest first, and may already hold the entry. */
export function withNewest<Entry extends { id: string }>(entry: Entry) {
  return (entries: Entry[], page: number) =>
    page > 0 || entries.some(({ id }) => id === entry.id) ? entries : [entry, ...entries];
}

/** The comments that are waiting or were refused, oldest first. */
export function useUnsentComments() {
  return useQueued(commentQueue);
}
