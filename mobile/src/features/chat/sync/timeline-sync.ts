import type { Message } from '@allone/domain/chat';
import { memoize } from 'es-toolkit';

import { takingTurns } from './in-turn';
import type { Device, Timeline } from './state';
import { merged, timelineOf, withChanges } from './timeline';

const PAGE_SIZE = 40;

/** Keeps the messages of the conversations that have been opened. */
export function createTimelineSync({ store, api }: Device) {
  const turnsOf = memoize((_id: string) => takingTurns());
  const conversationOf = (id: string) => store.getState().conversations?.[id];

  /** Somebody who was removed and added again starts afresh. */
  function current(id: string) {
    const timeline = store.getState().timelines[id];
    const firstSeq = timeline?.messages[0]?.seq ?? Infinity;
    return firstSeq >= (conversationOf(id)?.joinedSeq ?? 0) ? timeline : undefined;
  }

  /** Runs in the conversation's turn, and keeps the result unless the person has left meanwhile. */
  function update(id: string, next: (timeline?: Timeline) => Promise<Timeline | undefined>) {
    return turnsOf(id)(async () => {
      if (!conversationOf(id)) return;
      const before = current(id);
      const after = await next(before);
      if (!after || after === before || !conversationOf(id)) return;
      store.setState({ timelines: { ...store.getState().timelines, [id]: after } });
    });
  }

  const page = (id: string, query: { cursor?: number; after?: number } = {}) =>
    api('GET /conversations/:id/messages', {
      params: { id },
      query: { ...query, limit: PAGE_SIZE },
    });

  async function caughtUp(id: string, timeline: Timeline | undefined) {
    if (!timeline) return timelineOf(await page(id));
    const { items, lastSeq } = await api('GET /conversations/:id/changes', {
      params: { id },
      query: { after: timeline.syncedSeq },
    });
    return items ? withChanges(timeline, items, lastSeq) : timelineOf(await page(id));
  }

  return {
    /** Fetches what the list says is missing, or the latest messages if there are none yet. */
    sync: (id: string) =>
      update(id, async (timeline) =>
        timeline && timeline.syncedSeq === conversationOf(id)?.lastSeq
          ? timeline
          : caughtUp(id, timeline),
      ),

    /** Resolves once an open timeline has got as far as that change. */
    reach: (id: string, seq: number) =>
      update(id, async (timeline) =>
        timeline && timeline.syncedSeq < seq ? caughtUp(id, timeline) : timeline,
      ),

    apply: (message: Message) =>
      update(message.conversationId, async (timeline) => {
        if (!timeline || message.version <= timeline.syncedSeq) return timeline;
        if (message.version > timeline.syncedSeq + 1) {
          return caughtUp(message.conversationId, timeline);
        }
        return withChanges(timeline, [message], message.version);
      }),

    loadOlder: (id: string) =>
      update(id, async (timeline) => {
        if (!timeline?.hasOlder) return timeline;
        const { items, nextCursor } = await page(id, { cursor: timeline.messages[0]?.seq });
        const messages = merged(timeline.messages, items);
        return { ...timeline, messages, hasOlder: nextCursor !== null };
      }),

    loadNewer: (id: string) =>
      update(id, async (timeline) => {
        if (!timeline?.hasNewer) return timeline;
        const { items, hasNewer } = await page(id, { after: timeline.messages.at(-1)?.seq ?? 0 });
        return { ...timeline, messages: merged(timeline.messages, items), hasNewer };
      }),

    /** Moves the stretch to that message, unless it holds it already. */
    loadAround: (id: string, seq: number) =>
      update(id, async (timeline) =>
        timeline?.messages.some((message) => message.seq === seq)
          ? timeline
          : timelineOf(await page(id, { cursor: seq + PAGE_SIZE / 2 })),
      ),

    loadLatest: (id: string) =>
      update(id, async (timeline) =>
        timeline && !timeline.hasNewer ? timeline : timelineOf(await page(id)),
      ),
  };
}
