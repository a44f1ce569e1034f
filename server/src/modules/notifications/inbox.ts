import { toIso } from '@allone/domain/calendar';
import { mediaUrl } from '@allone/domain/media';
import type { Notification } from '@allone/domain/notifications';
import type { InferResult } from 'kysely';
import { fetchPage, prepare } from '#platform/database/index';
import { notFound } from '#platform/errors';
import type { Input, Reading, Writing } from '#platform/features/index';
import { describeSubjects } from './subjects';

/** A badge shows "99+" from here on. */
const COUNTED = 100;

const selectOwn = ({ db, actor }: Reading) =>
  db
    .selectFrom('notifications')
    .leftJoin('users', 'users.id', 'notifications.actorId')
    .selectAll('notifications')
    .select(['users.fullName', 'users.avatarKey'])
    .where('notifications.userId', '=', actor.id);

async function present(
  context: Reading,
  rows: InferResult<ReturnType<typeof selectOwn>>,
): Promise<Notification[]> {
  const subjectOf = await describeSubjects(context, rows);
  return rows.map(({ actorId, fullName, ...row }) => ({
    id: row.id,
    kind: row.kind,
    actor:
      actorId && fullName ? { id: actorId, fullName, avatarUrl: mediaUrl(row.avatarKey) } : null,
    subject: subjectOf(row),
    createdAt: toIso(row.createdAt),
    read: row.readAt !== null,
  }));
}

export async function listNotifications(context: Reading, { query }: Input<'GET /notifications'>) {
  const { rows, nextCursor } = await fetchPage(selectOwn(context), query, {
    by: [
      ['notifications.createdAt', 'number'],
      ['notifications.id', 'string'],
    ],
    direction: 'desc',
    keyOf: (row) => [row.createdAt, row.id],
  });
  return { items: await present(context, rows), nextCursor };
}

export async function getNotification(context: Reading, id: string) {
  const rows = await selectOwn(context).where('notifications.id', '=', id).execute();
  const [notification] = await present(context, rows);
  if (!notification) throw notFound('Notification');
  return notification;
}

const unreadOf = prepare((db, { userId }: { userId: string }) =>
  db
    .selectFrom('notifications')
    .select('userId')
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .limit(COUNTED),
);

export async function countUnread({ db, actor }: Reading) {
  return { count: (await unreadOf(db, { userId: actor.id })).length };
}

/** Marks one of the actor's notifications as read, or all of them. */
export async function markRead(change: Writing, id?: string) {
  const { db, actor, now } = change;
  const own = db.updateTable('notifications').set({ readAt: now }).where('userId', '=', actor.id);
  const chosen = id ? own.where('id', '=', id) : own.where('readAt', 'is', null);
  const { numUpdatedRows } = await chosen.executeTakeFirst();
  if (id && !numUpdatedRows) throw notFound('Notification');
  change.markStale([actor.id], '/notifications');
}
