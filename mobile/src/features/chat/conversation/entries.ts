import { HOUR } from '@allone/domain/calendar';
import { countsAsUnread, type Message } from '@allone/domain/chat';
import { compact } from 'es-toolkit';

import type { Unsent } from '../message-queue';
import type { Timeline } from '../sync/state';

type Said =
  | { kind: 'message'; key: string; at: number; message: Message }
  | { kind: 'unsent'; key: string; at: number; unsent: Unsent };

/** A row of the conversation. Marks are rows of their own, so that a new one resizes nothing. */
export type Entry =
  Said | { kind: 'time'; key: string; at: number } | { kind: 'unread'; key: string };

interface Reader {
  userId: string;
  /** The read mark as the chat was opened, or null if nothing was unread. */
  readSeq: number | null;
  dateOf: (instant: number) => string;
}

/** A message keeps its key from "sending" to "sent", and so its place on the screen. */
const keyOf = (senderId: string, tempId: string) => `${senderId} ${tempId}`;

const messageEntries = new WeakMap<Message, Said>();

/** The same entry for the same message, or the list would render and measure every row again. */
function entryOfMessage(message: Message): Said {
  const entry = messageEntries.get(message) ?? {
    kind: 'message',
    key: keyOf(message.senderId, message.tempId),
    at: Date.parse(message.sentAt),
    message,
  };
  messageEntries.set(message, entry);
  return entry;
}

export function entriesOf(
  timeline: Timeline | undefined,
  unsent: Unsent[],
  reader: Reader,
): Entry[] {
  const { userId, dateOf } = reader;
  const messages = timeline?.messages ?? [];
  const firstUnread = timeline && firstUnreadIn(timeline, reader);

  const sent = messages.map(entryOfMessage);
  const keys = new Set(sent.map(({ key }) => key));
  const waiting = unsent
    .map((item): Said => ({
      kind: 'unsent',
      key: keyOf(userId, item.id),
      at: item.queuedAt,
      unsent: item,
    }))
    .filter(({ key }) => !keys.has(key));

  return [...sent, ...waiting].flatMap((said, index, all) => {
    const { key, at } = said;
    const before = all[index - 1]?.at;
    const followsGap =
      before === undefined
        ? !timeline?.hasOlder
        : at - before > HOUR || dateOf(at) !== dateOf(before);
    return compact<Entry | false>([
      followsGap && { kind: 'time', key: `time ${key}`, at },
      said.kind === 'message' && said.message === firstUnread && { kind: 'unread', key: 'unread' },
      said,
    ]);
  });
}

/** None while older unread messages are still to be loaded. */
function firstUnreadIn({ messages, hasOlder }: Timeline, { userId, readSeq }: Reader) {
  if (readSeq === null || (hasOlder && (messages[0]?.seq ?? 0) > readSeq + 1)) return undefined;
  return messages.find((message) => message.seq > readSeq && countsAsUnread(message, userId));
}

/** The number of the latest message at or above that row. */
export function seqUpTo(entries: Entry[], index: number): number {
  for (let at = index; at >= 0; at--) {
    const entry = entries[at];
    if (entry?.kind === 'message') return entry.message.seq;
  }
  return 0;
}
