import { DAY } from '@allone/domain/calendar';
import type { NotificationKind } from '@allone/domain/notifications';
import { chunk, uniq } from 'es-toolkit';
import type { Change, Unattended } from '#platform/features/index';
import { newId } from '#platform/ids';

const KEPT_FOR = 90 * DAY;

export interface Notice {
  kind: NotificationKind;
  subjectId: string;
}

/** Stores the notice with the change, and announces it after the commit. The actor is never told. */
export function notify(change: Change, userIds: readonly string[], notice: Notice) {
  return notifyEach(change, [{ ...notice, userIds }]);
}

/** Many notices in few queries, as for a sweep or a bulk decision. */
export async function notifyEach(
  change: Change,
  notices: (Notice & { userIds: readonly string[] })[],
) {
  const { db, actorId, now } = change;
  const rows = notices.flatMap(({ kind, subjectId, userIds }) => {
    const id = newId();
    const told = uniq(userIds).filter((userId) => userId !== actorId);
    if (told.length > 0) change.publish(told, 'notification:new', { id });
    return told.map((userId) => ({ userId, id, kind, subjectId, actorId, createdAt: now }));
  });
  for (const some of chunk(rows, 500)) await db.insertInto('notifications').values(some).execute();
}

/** Takes back all that was said about a record that is being deleted. */
export async function withdrawNotifications(change: Change, subjectId: string) {
  const rows = await change.db
    .deleteFrom('notifications')
    .where('subjectId', '=', subjectId)
    .returning('userId')
    .execute();
  if (rows.length > 0) change.markStale(uniq(rows.map((row) => row.userId)), '/notifications');
}

export async function forgetOldNotifications(context: Unattended) {
  await context.write(({ db, now }) =>
    db
      .deleteFrom('notifications')
      .where('createdAt', '<', now - KEPT_FOR)
      .execute(),
  );
}
