import type { CommentParent } from '@allone/domain/comments';
import type { Mention } from '@allone/domain/mentions';
import { difference, uniq } from 'es-toolkit';
import { notifyEach } from '#modules/notifications/index';
import { peopleByIds } from '#modules/staff/index';
import type { Db } from '#platform/database/index';
import { forbidden, notFound } from '#platform/errors';
import type { Change, Input, Writing } from '#platform/features/index';
import { newId } from '#platform/ids';
import { presentComments, type CommentRow } from './comment-queries';
import { markThreadStale, openThread } from './threads';

type NewComment = Input<'POST /comments'>['body'];

export async function addComment(change: Writing, { body }: { body: NewComment }) {
  const thread = await openThread(change, body);
  const named = await mentionsOf(change.db, body.mentionIds ?? []);
  const mentioned = await thread.readersAmong(named.map(({ userId }) => userId));
  const mentions = named.filter(({ userId }) => mentioned.includes(userId));
  const row = await storeComment(change, body, mentions);

  const following = await thread.readersAmong(difference(await thread.followerIds(), mentioned));
  await notifyEach(change, [
    { kind: thread.notices.mentioned, subjectId: row.parentId, userIds: mentioned },
    { kind: thread.notices.commented, subjectId: row.parentId, userIds: following },
  ]);
  markThreadStale(change, thread, row);

  const [comment] = await presentComments(change, [row], thread);
  return comment!;
}

/** Only the row. The caller has checked the actor's right, and tells whoever should know. */
export async function storeComment(
  { db, actor, now }: Writing,
  { id = newId(), parentType, parentId, text }: NewComment,
  mentions: Mention[] = [],
) {
  const row: CommentRow = {
    id,
    parentType,
    parentId,
    authorId: actor.id,
    text,
    mentions,
    createdAt: now,
    serial: newId(),
  };
  await db
    .insertInto('comments')
    .values({ ...row, mentions: JSON.stringify(row.mentions) })
    .execute();
  return row;
}

async function mentionsOf(db: Db, userIds: string[]) {
  const people = await peopleByIds(db, userIds);
  return uniq(userIds).map((userId) => {
    const person = people.get(userId);
    if (!person) throw notFound('Person');
    return { userId, name: person.fullName };
  });
}

export async function deleteComment(change: Writing, { params }: Input<'DELETE /comments/:id'>) {
  const row = await change.db
    .selectFrom('comments')
    .select(['parentType', 'parentId', 'authorId'])
    .where('id', '=', params.id)
    .executeTakeFirst();
  if (!row) throw notFound('Comment');

  const thread = await openThread(change, row);
  if (row.authorId !== change.actor.id && !thread.moderates) {
    throw forbidden('You can delete only your own comments');
  }
  await change.db.deleteFrom('comments').where('id', '=', params.id).execute();
  markThreadStale(change, thread, row);
}

/** For a parent that is being deleted. */
export async function deleteCommentsOn({ db }: Change, { parentType, parentId }: CommentParent) {
  await db
    .deleteFrom('comments')
    .where('parentType', '=', parentType)
    .where('parentId', '=', parentId)
    .execute();
}
