import { LISTED_PEOPLE } from '@allone/domain/chat';
import { perStatement } from '#platform/database/index';
import type { Change } from '#platform/features/index';

// Whoever calls these holds the conversation's row.

/** Newcomers see what follows the change `lastSeq`. */
export async function admit(
  change: Change,
  { id: conversationId, lastSeq }: { id: string; lastSeq: number },
  userIds: string[],
) {
  const place = { conversationId, joinedSeq: lastSeq + 1, readSeq: lastSeq };
  for (const some of perStatement(userIds)) {
    await change.db
      .insertInto('conversationMembers')
      .values(some.map((userId) => ({ ...place, userId })))
      .onConflict((existing) => existing.doNothing())
      .execute();
  }
  await recount(change, conversationId, userIds);
}

/** If the owner is among them, the member who has been there longest takes over. */
export async function dismiss(
  change: Change,
  { id: conversationId, ownerId }: { id: string; ownerId: string | null },
  userIds: string[],
) {
  const { db } = change;
  await db
    .deleteFrom('conversationMembers')
    .where('conversationId', '=', conversationId)
    .where('userId', 'in', userIds)
    .execute();
  const [heirId = null] = await recount(change, conversationId, userIds);
  if (ownerId === null || !userIds.includes(ownerId)) return;
  await db
    .updateTable('conversations')
    .set({ ownerId: heirId })
    .where('id', '=', conversationId)
    .execute();
}

async function recount(change: Change, conversationId: string, affectedIds: string[]) {
  const members = change.db
    .selectFrom('conversationMembers')
    .where('conversationId', '=', conversationId);
  const first = await members
    .select('userId')
    .orderBy('joinedSeq')
    .orderBy('userId')
    .limit(LISTED_PEOPLE)
    .execute();
  const { memberCount } = await members
    .select(({ fn }) => fn.countAll<number>().as('memberCount'))
    .executeTakeFirstOrThrow();

  const firstIds = first.map(({ userId }) => userId);
  await change.db
    .updateTable('conversations')
    .set({ memberCount, firstMembers: firstIds.join(' ') })
    .where('id', '=', conversationId)
    .execute();
  change.publish(affectedIds, 'conversation:changed', { conversationId });
  return firstIds;
}
