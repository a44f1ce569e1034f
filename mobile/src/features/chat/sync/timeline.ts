import { quoteOf, type History, type Message } from '@allone/domain/chat';

import type { Timeline } from './state';

export function timelineOf({ items, nextCursor, lastSeq, hasNewer }: History): Timeline {
  return {
    messages: [...items].reverse(),
    syncedSeq: lastSeq,
    hasOlder: nextCursor !== null,
    hasNewer,
  };
}

/** Adds messages, keeping the later version of any that is there already. */
export function merged(held: Message[], incoming: Message[]): Message[] {
  const bySeq = new Map(held.map((message) => [message.seq, message]));
  for (const message of incoming) {
    if (message.version > (bySeq.get(message.seq)?.version ?? 0)) bySeq.set(message.seq, message);
  }
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

/** Applies new and changed messages. One outside the stretch only changes the quotes of it. */
export function withChanges(timeline: Timeline, changes: Message[], syncedSeq: number): Timeline {
  const { messages, hasOlder, hasNewer } = timeline;
  const first = hasOlder ? (messages[0]?.seq ?? Infinity) : 0;
  const last = hasNewer ? (messages.at(-1)?.seq ?? 0) : Infinity;
  const within = changes.filter(({ seq }) => seq >= first && seq <= last);
  const changed = new Map(changes.map((message) => [message.seq, message]));

  const requote = (message: Message) => {
    const quoted = message.replyTo && changed.get(message.replyTo.seq);
    return quoted ? { ...message, replyTo: quoteOf(quoted) } : message;
  };
  return { ...timeline, messages: merged(messages, within).map(requote), syncedSeq };
}
