import { toIso } from '@allone/domain/calendar';
import { conversationActionsOf, seenFrom, type Conversation } from '@allone/domain/chat';
import { compact, keyBy } from 'es-toolkit';
import type { InferResult } from 'kysely';
import { peopleByIds, presentPerson } from '#modules/staff/index';
import { fetchPage, prepare, wholeList } from '#platform/database/index';
import { notFound } from '#platform/errors';
import type { Input, Reading } from '#platform/features/index';
import { firstMembersOf, requireMembership } from './membership';
import { presentMessages } from './message-queries';
import { unreadCount, unreadMention } from './unread';

const MAX_FACES = 9;

const selectOwn = ({ db, actor }: Reading) =>
  db
    .selectFrom('conversationMembers as member')
    .select((eb) => [unreadCount(eb), unreadMention(eb, actor.id)])
    .innerJoin('conversations', 'conversations.id', 'member.conversationId')
    .leftJoin('departments', 'departments.id', 'conversations.departmentId')
    .selectAll('conversations')
    .select(['joinedSeq', 'readSeq', 'pinned', 'muted'])
    .select('departments.name as department')
    .where('member.userId', '=', actor.id);

const findLastMessages = prepare((db, { ids }: { ids: string[] }) =>
  db
    .selectFrom('conversations')
    .innerJoin('messages', (join) =>
      join
        .onRef('messages.conversationId', '=', 'conversations.id')
        .onRef('messages.seq', '=', 'conversations.lastMessageSeq'),
    )
    .selectAll('messages')
    .where('conversations.id', 'in', ids),
);

type ConversationRow = InferResult<ReturnType<typeof selectOwn>>[number];

export async function listConversations(context: Reading, { query }: Input<'GET /conversations'>) {
  const { rows, nextCursor } = await fetchPage(selectOwn(context), query, {
    by: [
      ['conversations.lastMessageAt', 'number'],
      ['conversations.id', 'string'],
    ],
    direction: 'desc',
    keyOf: (row) => [row.lastMessageAt, row.id],
  });
  return { items: await present(context, rows), nextCursor };
}

export async function requireConversation(context: Reading, id: string): Promise<Conversation> {
  const rows = await selectOwn(context).where('member.conversationId', '=', id).execute();
  const [conversation] = await present(context, rows);
  if (!conversation) throw notFound('Chat');
  return conversation;
}

export async function listMembers(
  context: Reading,
  { params }: Input<'GET /conversations/:id/members'>,
) {
  await requireMembership(context, params.id);
  const rows = await context.db
    .selectFrom('conversationMembers')
    .innerJoin('users', 'users.id', 'conversationMembers.userId')
    .select(['id', 'fullName', 'sortName', 'avatarKey', 'status', 'joinedSeq', 'readSeq'])
    .where('conversationId', '=', params.id)
    .execute();
  // Asked for this order, SQLite would walk the whole staff list by name.
  rows.sort((a, b) => (a.sortName < b.sortName ? -1 : Number(a.sortName > b.sortName)));
  return wholeList(
    rows.map((row) => ({ ...presentPerson(row), joinedSeq: row.joinedSeq, readSeq: row.readSeq })),
  );
}

async function present({ db, actor }: Reading, rows: ConversationRow[]): Promise<Conversation[]> {
  const faceIdsOf = (row: ConversationRow) =>
    firstMembersOf(row)
      .filter((id) => row.type === 'group' || id !== actor.id)
      .slice(0, MAX_FACES);
  const people = await peopleByIds(db, rows.flatMap(faceIdsOf));
  const lastRows = await findLastMessages(db, { ids: rows.map(({ id }) => id) });
  const lastMessages = keyBy(await presentMessages(db, lastRows), (last) => last.conversationId);

  return rows.map((row) => {
    const last = lastMessages[row.id];
    return {
      id: row.id,
      companyId: row.companyId,
      type: row.type,
      title: row.department ?? row.title,
      announcement: row.announcement,
      ownerId: row.ownerId,
      departmentId: row.departmentId,
      memberIds: firstMembersOf(row),
      memberCount: row.memberCount,
      faces: compact(faceIdsOf(row).map((id) => people.get(id))),
      lastMessage: last && last.seq >= row.joinedSeq ? seenFrom(row.joinedSeq, last) : null,
      lastMessageAt: toIso(row.lastMessageAt),
      lastSeq: row.lastSeq,
      joinedSeq: row.joinedSeq,
      readSeq: row.readSeq,
      unreadCount: row.unreadCount ?? 0,
      isMentioned: row.mentionSeq !== null,
      pinned: row.pinned,
      muted: row.muted,
      actions: conversationActionsOf(row, actor),
    };
  });
}
