import { LISTED_PEOPLE } from '@allone/domain/chat';
import type { ParsedEvent } from '@allone/domain/contract';
import { peopleByIds } from '#modules/staff/index';
import { prepare } from '#platform/database/index';
import type { Reading, Writing } from '#platform/features/index';
import { firstMembersOf, requireMembership } from './membership';

/** Authors of what lies further back see the mark when they next open the chat. */
const CHANGES_TOLD = 200;

interface Move {
  conversationId: string;
  userId: string;
  from: number;
  seq: number;
}

const moveMark = prepare((db, move: Move) =>
  db
    .updateTable('conversationMembers')
    .set({ readSeq: move.seq })
    .where('conversationId', '=', move.conversationId)
    .where('userId', '=', move.userId)
    .where('readSeq', '<', move.seq)
    .returning('readSeq'),
);

const findAuthors = prepare((db, move: Move) =>
  db
    .selectFrom('conversationMembers')
    .select('userId')
    .where('conversationId', '=', move.conversationId)
    .where('userId', 'in', (eb) =>
      eb
        .selectFrom('messages')
        .select('senderId')
        .where('conversationId', '=', move.conversationId)
        .where('seq', '>', move.from)
        .where('seq', '<=', move.seq),
    ),
);

export async function markRead(change: Writing, payload: ParsedEvent<'message:read'>) {
  const { conversationId } = payload;
  const userId = change.actor.id;
  const { lastSeq, readSeq } = await requireMembership(change, conversationId);
  const seq = Math.min(payload.seq ?? lastSeq, lastSeq);
  const move = { conversationId, userId, seq, from: Math.max(readSeq, seq - CHANGES_TOLD) };
  const [moved] = await moveMark(change.db, move);
  if (!moved) return;

  // Telling every member would cost a group of a thousand a million events for each message.
  const authors = (await findAuthors(change.db, move)).map((author) => author.userId);
  change.publish([userId, ...authors], 'message:read', { conversationId, userId, seq });
}

export async function tellTyping(
  context: Reading,
  { conversationId }: ParsedEvent<'message:typing'>,
) {
  const { db, actor, company, services } = context;
  const name = (await peopleByIds(db, [actor.id])).get(actor.id)?.fullName ?? '';
  const conversation = await requireMembership(context, conversationId);
  if (conversation.memberCount > LISTED_PEOPLE) return;
  const others = firstMembersOf(conversation).filter((id) => id !== actor.id);
  const typing = { conversationId, userId: actor.id, name };
  services.realtime.publish(company.id, others, 'message:typing', typing);
}
