import { HOUR } from '@allone/domain/calendar';
import { countsAsUnread, type Message } from '@allone/domain/chat';

import type { Unsent } from '../message-queue';
import type { Timeline } from '../sync/state';

/** A row of the conversation, with what is drawn above it. */
export type Entry = { key: string; at: number; hasTimeMark: boolean; isFirstUnread: boolean } & (
  { message: Message; unsent?: undefined } | { message?: undefined; unsent: Unsent }
);

interface Reader {
  userId: string;
  /** The read mark as the chat was opened, or null if nothing was unread. */
  readSeq: number | null;
  dateOf: (instant: number) => string;
}

export function entriesOf(
  timeline: Timeline | undefined,
  unsent: Unsent[],
  reader: Reader,
): Entry[] {
  const { userId, dateOf } = reader;
  const messages = timeline?.messages ?? [];
  const firstUnread = timeline && firstUnreadIn(timeline, reader);
  // A message keeps its key from "sending" to "sent", and so its place on the screen.
  const keyOf = (senderId: string, tempId: string) => `${senderId} ${tempId}`;

  const sent = messages.map((message) => ({
    key: keyOf(message.senderId, message.tempId),
    at: Date.parse(message.sentAt),
    isFirstUnread: message === firstUnread,
    message,
  }));
  const keys = new Set(sent.map(({ key }) => key));
  const waiting = unsent
    .map((item) => ({
      key: keyOf(userId, item.id),
      at: item.queuedAt,
      isFirstUnread: false,
      unsent: item,
    }))
    .filter(({ key }) => !keys.has(key));

  const all = [...sent, ...waiting];
  return all.map((entry, index) => {
    const before = all[index - 1]?.at;
    const hasTimeMark =
      before === undefined || entry.at - before > HOUR || dateOf(entry.at) !== dateOf(before);
    return { ...entry, hasTimeMark };
  });
}

/** None while older unread messages are still to be loaded. */
function firstUnreadIn({ messages, hasOlder }: Timeline, { userId, readSeq }: Reader) {
  if (readSeq === null || (hasOlder && (messages[0]?.seq ?? 0) > readSeq + 1)) return undefined;
  return messages.find((message) => message.seq > readSeq && countsAsUnread(message, userId));
}
