import { LISTED_PEOPLE, receiptsOf, seenFrom, type History } from '@allone/domain/chat';
import type { Db } from '#platform/database/index';
import type { Input, Reading } from '#platform/features/index';
import { requireMembership, type Membership } from './membership';
import { presentMessages, type MessageRow } from './message-queries';

const MAX_CHANGES = 200;

/** Nothing past the change at which membership was checked: the reader may have been removed since. */
const selectVisible = (db: Db, { id, joinedSeq, lastSeq }: Membership) =>
  db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', id)
    .where('seq', '>=', joinedSeq)
    .where('seq', '<=', lastSeq);

export async function listMessages(
  context: Reading,
  { params, query: { cursor, after, limit } }: Input<'GET /conversations/:id/messages'>,
): Promise<History> {
  const conversation = await requireMembership(context, params.id);
  const { lastSeq, lastMessageSeq } = conversation;
  // One pair of bounds, since SQLite seeks by the first that it is given.
  const joinedSeq = Math.max(conversation.joinedSeq, (after ?? 0) + 1);
  const upTo = Math.min(lastSeq, (cursor ?? Infinity) - 1);
  const found = await selectVisible(context.db, { ...conversation, joinedSeq, lastSeq: upTo })
    .orderBy('seq', after === undefined ? 'desc' : 'asc')
    .limit(limit + 1)
    .execute();

  const rows = found.slice(0, limit).sort((a, b) => b.seq - a.seq);
  const hasMore = found.length > limit;
  return {
    items: await present(context, conversation, rows),
    nextCursor: hasMore && after === undefined ? String(rows.at(-1)?.seq) : null,
    lastSeq,
    hasNewer: after === undefined ? upTo < lastMessageSeq : hasMore,
  };
}

export async function listChanges(
  context: Reading,
  { params, query: { after } }: Input<'GET /conversations/:id/changes'>,
) {
  const { db } = context;
  const conversation = await requireMembership(context, params.id);
  const { id, joinedSeq, lastSeq } = conversation;
  // A number from the future is one from before a backup was restored.
  if (lastSeq - after > MAX_CHANGES || after > lastSeq) return { items: null, lastSeq };

  const sent = await selectVisible(db, {
    ...conversation,
    joinedSeq: Math.max(joinedSeq, after + 1),
  }).execute();
  const changed = await db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', id)
    .where('changedSeq', '>', after)
    .orderBy('changedSeq')
    .execute();
  const earlier = changed.filter(({ seq }) => seq >= joinedSeq && seq <= after);
  return { items: await present(context, conversation, [...earlier, ...sent]), lastSeq };
}

async function present({ db, actor }: Reading, conversation: Membership, rows: MessageRow[]) {
  const showsReaders = ({ senderId }: { senderId: string }) =>
    conversation.type === 'direct' || senderId === actor.id;
  const marks = rows.some(showsReaders) ? await furthestReaders(db, conversation.id) : [];

  return (await presentMessages(db, rows)).map((message) => ({
    ...seenFrom(conversation.joinedSeq, message),
    readBy: showsReaders(message) ? receiptsOf(message, marks).read.map(({ id }) => id) : [],
  }));
}

function furthestReaders(db: Db, conversationId: string) {
  return db
    .selectFrom('conversationMembers')
    .select(['userId as id', 'joinedSeq', 'readSeq'])
    .where('conversationId', '=', conversationId)
    .orderBy('readSeq', 'desc')
    .limit(LISTED_PEOPLE)
    .execute();
}
