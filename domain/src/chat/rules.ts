import type { Instant } from '../calendar';
import { mentionsIn, type Mention } from '../mentions';
import type { Role } from '../permissions';
import type { ReactionEmoji } from './limits';
import type { Conversation, ConversationAction, Message, Quote, Reaction } from './records';

const QUOTE_LENGTH = 160;

/** `@everyone`, which needs no picking from a list. */
export const EVERYONE: Mention = { userId: 'everyone', name: 'everyone' };

/** Any unique text serves, but those that rise with time share a page of the server's index. */
export const tempIdAt = (now: Instant, uuid: string) => `${Math.floor(now).toString(36)}-${uuid}`;

type Kind = Pick<Conversation, 'type' | 'ownerId' | 'departmentId'>;

export function conversationActionsOf(
  { type, ownerId, departmentId }: Kind,
  actor: { id: string; role: Role },
): ConversationAction[] {
  if (type === 'direct') return [];
  if (departmentId) return actor.role === 'employee' ? [] : ['announce'];
  return ownerId === actor.id
    ? ['addMembers', 'manage', 'announce', 'leave']
    : ['addMembers', 'leave'];
}

type Standing = Pick<Message, 'notice' | 'recalledAt'>;

/** Whether it can be answered, forwarded and reacted to: it is neither a notice nor recalled. */
export function isSaid({ notice, recalledAt }: Standing): boolean {
  return notice === null && recalledAt === null;
}

export function mayEdit(message: Message, userId: string): boolean {
  const isOwnText = message.senderId === userId && message.text !== null && !message.isForwarded;
  return isSaid(message) && isOwnText;
}

export function mayRecall(message: Message, { ownerId }: Pick<Kind, 'ownerId'>, userId: string) {
  return isSaid(message) && [message.senderId, ownerId].includes(userId);
}

export function countsAsUnread(message: Message, userId: string): boolean {
  return isSaid(message) && message.senderId !== userId;
}

export function mentionsOf(text: string, picked: Mention[], type: Conversation['type']) {
  return mentionsIn(text, type === 'group' ? [...picked, EVERYONE] : picked);
}

export function isMentionedIn({ mentions }: Message, userId: string): boolean {
  return mentions.some((mention) => [userId, EVERYONE.userId].includes(mention.userId));
}

export function quoteOf(message: Message): Quote {
  const { seq, sender, text, imageUrl, attachment, recalledAt } = message;
  const kind = recalledAt ? 'recalled' : imageUrl ? 'image' : attachment ? 'file' : 'text';
  const words = text ?? (kind === 'file' ? attachment?.name : undefined);
  const start = words === undefined ? null : [...words].slice(0, QUOTE_LENGTH).join('');
  return { seq, kind, senderName: sender.fullName, text: start };
}

/** The message as somebody who joined at that change may see it. */
export function seenFrom(joinedSeq: number, message: Message): Message {
  const { replyTo } = message;
  if (!replyTo || replyTo.seq >= joinedSeq) return message;
  return {
    ...message,
    replyTo: { seq: replyTo.seq, kind: 'hidden', senderName: null, text: null },
  };
}

interface Mark {
  id: string;
  joinedSeq: number;
  readSeq: number;
}

/** The present members to whom a message was sent, by whether they have read it. */
export function receiptsOf<Reader extends Mark>(
  { seq, senderId }: Pick<Message, 'seq' | 'senderId'>,
  members: readonly Reader[],
) {
  const addressed = members.filter(({ id, joinedSeq }) => id !== senderId && joinedSeq <= seq);
  return {
    read: addressed.filter(({ readSeq }) => readSeq >= seq),
    unread: addressed.filter(({ readSeq }) => readSeq < seq),
  };
}

export function withReaction(
  reactions: Reaction[],
  { emoji, userId, on }: { emoji: ReactionEmoji; userId: string; on: boolean },
): Reaction[] {
  const userIds = reactions.find((reaction) => reaction.emoji === emoji)?.userIds ?? [];
  if (userIds.includes(userId) === on) return reactions;
  const changed = {
    emoji,
    userIds: on ? [...userIds, userId] : userIds.filter((id) => id !== userId),
  };
  if (userIds.length === 0) return [...reactions, changed];
  return reactions
    .map((reaction) => (reaction.emoji === emoji ? changed : reaction))
    .filter((reaction) => reaction.userIds.length > 0);
}
