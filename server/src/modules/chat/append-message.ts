import { LISTED_PEOPLE, seenFrom, type Message, type Notice } from '@allone/domain/chat';
import { difference } from 'es-toolkit';
import { prepare } from '#platform/database/index';
import { notFound } from '#platform/errors';
import type { Change, Writing } from '#platform/features/index';
import { newId } from '#platform/ids';
import { firstMembersOf, membersSince } from './membership';
import { presentOne, type MessageRow } from './message-queries';

export type Content = Partial<
  Pick<
    MessageRow,
    'text' | 'imageKey' | 'fileKey' | 'replyToSeq' | 'isForwarded' | 'mentions' | 'notice'
  >
>;

// The update also locks the row, so what it returns of the members cannot be out of date.
const takeNumber = prepare((db, { id, now }: { id: string; now: number }) =>
  db
    .updateTable('conversations')
    .set((eb) => ({
      lastSeq: eb('lastSeq', '+', 1),
      lastMessageSeq: eb('lastSeq', '+', 1),
      lastMessageAt: now,
    }))
    .where('id', '=', id)
    .returning(['lastSeq', 'memberCount', 'firstMembers']),
);

type Encoded = Omit<MessageRow, 'mentions' | 'notice'> & {
  mentions: string | null;
  mentionedIds: string | null;
  notice: string | null;
};

const insertMessage = prepare((db, row: Encoded) =>
  db.insertInto('messages').values({
    conversationId: row.conversationId,
    seq: row.seq,
    id: row.id,
    senderId: row.senderId,
    tempId: row.tempId,
    sentAt: row.sentAt,
    text: row.text,
    imageKey: row.imageKey,
    fileKey: row.fileKey,
    replyToSeq: row.replyToSeq,
    isForwarded: row.isForwarded,
    mentions: row.mentions,
    mentionedIds: row.mentionedIds,
    notice: row.notice,
  }),
);

export const jsonOrNull = (value: object | null) => value && JSON.stringify(value);

export const mentionColumns = ({ mentions }: MessageRow) => ({
  mentions: jsonOrNull(mentions),
  mentionedIds: mentions && mentions.map(({ userId }) => userId).join(' '),
});

/** Stores a message of the actor's and tells the members. Nothing is written for each of them. */
export async function appendMessage(
  change: Writing,
  { conversationId, tempId }: { conversationId: string; tempId: string },
  content: Content,
): Promise<Message> {
  const { db, actor, now } = change;
  const [conversation] = await takeNumber(db, { id: conversationId, now });
  if (!conversation) throw notFound('Chat');
  const seq = conversation.lastSeq;
  const memberIds =
    conversation.memberCount <= LISTED_PEOPLE
      ? firstMembersOf(conversation)
      : await membersSince(db, conversationId, seq);
  if (!memberIds.includes(actor.id)) throw notFound('Chat');

  const row: MessageRow = {
    conversationId,
    seq,
    id: newId(),
    senderId: actor.id,
    tempId,
    sentAt: now,
    text: content.text ?? null,
    imageKey: content.imageKey ?? null,
    fileKey: content.fileKey ?? null,
    replyToSeq: content.replyToSeq ?? null,
    isForwarded: content.isForwarded ?? false,
    mentions: content.mentions ?? null,
    notice: content.notice ?? null,
    changedSeq: null,
    editedAt: null,
    recalledAt: null,
    reactions: null,
  };
  const { mentions, mentionedIds } = mentionColumns(row);
  await insertMessage(db, { mentionedIds, ...row, mentions, notice: jsonOrNull(row.notice) });

  const message = await presentOne(db, row);
  await announce(change, 'message:new', message, memberIds);
  return message;
}

export async function appendNotice(
  change: Writing,
  conversationId: string,
  { type, subject = '', more = 0 }: Pick<Notice, 'type'> & Partial<Notice>,
) {
  const notice = { type, subject, more };
  await appendMessage(change, { conversationId, tempId: newId() }, { notice });
}

/** Members who joined after the message that it quotes get it without the quote's words. */
export async function announce(
  change: Change,
  event: 'message:new' | 'message:changed',
  message: Message,
  memberIds: string[],
) {
  if (!message.replyTo) return change.publish(memberIds, event, message);
  const earlier = await membersSince(change.db, message.conversationId, message.replyTo.seq);
  change.publish(earlier, event, message);
  change.publish(difference(memberIds, earlier), event, seenFrom(message.seq, message));
}
