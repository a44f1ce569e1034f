import { MAX_SEQ } from '@allone/domain/chat';
import { lockRows, prepare, type Db } from '#platform/database/index';
import { notFound } from '#platform/errors';
import type { Reading, Writing } from '#platform/features/index';

const findMembership = prepare((db, key: { conversationId: string; userId: string }) =>
  db
    .selectFrom('conversationMembers as member')
    .innerJoin('conversations', 'conversations.id', 'member.conversationId')
    .selectAll('conversations')
    .select(['joinedSeq', 'readSeq'])
    .where('member.conversationId', '=', key.conversationId)
    .where('member.userId', '=', key.userId),
);

/** A conversation, with one member's place in it. */
export type Membership = Awaited<ReturnType<typeof findMembership>>[number];

/** To anybody but a member, a conversation does not exist. No role is an exception. */
export async function requireMembership({ db, actor }: Reading, conversationId: string) {
  const [membership] = await findMembership(db, { conversationId, userId: actor.id });
  if (!membership) throw notFound('Chat');
  return membership;
}

/** The same for a write. Every change to a conversation holds its row, so they form one order. */
export async function lockMembership(change: Writing, conversationId: string) {
  await lockRows(change.db, 'conversations', [conversationId]);
  return requireMembership(change, conversationId);
}

const findMemberIds = prepare((db, key: { conversationId: string; seq: number }) =>
  db
    .selectFrom('conversationMembers')
    .select('userId')
    .where('conversationId', '=', key.conversationId)
    .where('joinedSeq', '<=', key.seq),
);

/** The present members who may see the message with that number. */
export async function membersSince(db: Db, conversationId: string, seq: number) {
  return (await findMemberIds(db, { conversationId, seq })).map(({ userId }) => userId);
}

export const presentMembers = (db: Db, conversationId: string) =>
  membersSince(db, conversationId, MAX_SEQ);

export function firstMembersOf({ firstMembers }: { firstMembers: string }) {
  return firstMembers === '' ? [] : firstMembers.split(' ');
}
