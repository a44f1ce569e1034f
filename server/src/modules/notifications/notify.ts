import { DAY } from '@allone/domain/calendar';
import type { NotificationKind } from '@allone/domain/notifications';
import { chunk, partition, uniq } from 'es-toolkit';
import type { Change, Unattended } from '#platform/features/index';
import { newId } from '#platform/ids';
import { deliver, enqueue } from './delivery';

const KEPT_FOR = 90 * DAY;
/** Telling a whole company would hold up other writes for a second, so the rest are queued. */
const TOLD_AT_ONCE = 100;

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
  const { actorId, now: createdAt } = change;
  const parts = notices.flatMap(({ kind, subjectId, userIds }) => {
    const notice = { id: newId(), kind, subjectId, actorId, createdAt };
    const told = uniq(userIds).filter((userId) => userId !== actorId);
    return chunk(told, TOLD_AT_ONCE).map((some, part) => ({ ...notice, part, userIds: some }));
  });
  const [first, later] = partition(parts, ({ part }) => part === 0);
  await deliver(change, first);
  if (later.length > 0) await enqueue(change, later);
}

/** Takes back all that was said about a record that is being deleted. */
export async function withdrawNotifications(change: Change, subjectId: string) {
  // The queue comes first: this waits for a delivery under way, whose rows the next then sees.
  await change.db.deleteFrom('queuedNotices').where('subjectId', '=', subjectId).execute();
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
