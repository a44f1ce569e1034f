import {
  countsAsUnread,
  isMentionedIn,
  MAX_UNREAD_COUNT,
  type Conversation,
  type Message,
} from '@allone/domain/chat';

/** The conversation after one more change, or null where only the server can tell. */
export function afterChange(
  conversation: Conversation,
  message: Message,
  userId: string,
): Conversation | null {
  const { lastSeq, lastMessage, readSeq, unreadCount, isMentioned } = conversation;
  if (message.version <= lastSeq) return conversation;
  if (message.version > lastSeq + 1 || message.notice) return null;

  const isUnread = message.seq > readSeq && message.senderId !== userId;
  const moved = { ...conversation, lastSeq: message.version };
  if (message.version === message.seq) {
    return {
      ...moved,
      lastMessage: message,
      lastMessageAt: message.sentAt,
      unreadCount: Math.min(unreadCount + Number(isUnread), MAX_UNREAD_COUNT),
      isMentioned: isMentioned || (isUnread && isMentionedIn(message, userId)),
    };
  }

  const mayChangeCounts = isUnread && (!countsAsUnread(message, userId) || message.editedAt);
  if (mayChangeCounts || lastMessage?.replyTo?.seq === message.seq) return null;
  return lastMessage?.seq === message.seq ? { ...moved, lastMessage: message } : moved;
}

export function isReadThrough({ lastMessage }: Conversation, seq: number) {
  return seq >= (lastMessage?.seq ?? 0);
}

/** A mark short of the end leaves the count as it is, until the server has counted again. */
export function afterReading(conversation: Conversation, seq: number): Conversation {
  const readSeq = Math.max(conversation.readSeq, seq);
  return isReadThrough(conversation, readSeq)
    ? { ...conversation, readSeq, unreadCount: 0, isMentioned: false }
    : { ...conversation, readSeq };
}
