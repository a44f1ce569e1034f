import type { Message } from '@allone/domain/chat';
import type { ServerEvent } from '@allone/domain/contract';
import { uniq } from 'es-toolkit';

import { createListSync } from './list-sync';
import { inListOrder, isNotFound, type Device } from './state';
import { createTimelineSync } from './timeline-sync';

/** So many of the latest chats are fetched unasked, and so can be read without a connection. */
const FETCHED_AHEAD = 8;

export type ChatSync = ReturnType<typeof createChatSync>;

/** One signed-in person's copy of their chats: it applies events, and fetches what it missed. */
export function createChatSync(given: Device) {
  let isClosed = false;
  // Work that outlives its session must not touch the next person's store or socket.
  const device: Device = {
    ...given,
    store: { ...given.store, setState: (state) => void (isClosed || given.store.setState(state)) },
    emit: (name, payload) => !isClosed && given.emit(name, payload),
    onLeft: (id) => void (isClosed || given.onLeft(id)),
    onRejoined(id) {
      if (isClosed) return;
      given.onRejoined(id);
      // It may be on screen. If this fails, the next catch-up fetches it.
      sync(id).catch(() => undefined);
    },
  };
  const { store, userId } = device;
  const list = createListSync(device);
  const timelines = createTimelineSync(device);

  async function sync(id: string) {
    await timelines.sync(id).catch((error: unknown) => {
      if (!isNotFound(error)) throw error;
      return list.refresh(id);
    });
  }

  function applyOthersMark({ conversationId, userId, seq }: ServerEvent<'message:read'>) {
    const { readMarks } = store.getState();
    const marks = readMarks[conversationId];
    const moved = { ...marks, [userId]: Math.max(seq, marks?.[userId] ?? 0) };
    store.setState({ readMarks: { ...readMarks, [conversationId]: moved } });
  }

  return {
    markRead: list.markRead,
    reach: timelines.reach,
    loadOlder: timelines.loadOlder,
    loadNewer: timelines.loadNewer,
    loadAround: timelines.loadAround,
    loadLatest: timelines.loadLatest,
    close: () => void (isClosed = true),

    /** After any gap: the list, and then the messages of what is held or likely to be opened. */
    async catchUp(openId?: string | null) {
      await list.refreshAll();
      const { conversations = {}, timelines: held } = store.getState();
      const ahead = inListOrder(conversations)
        .filter(({ lastMessage, muted }) => lastMessage && !muted)
        .sort((a, b) => Math.sign(b.unreadCount) - Math.sign(a.unreadCount))
        .slice(0, FETCHED_AHEAD)
        .map(({ id }) => id);
      for (const id of uniq([...(openId ? [openId] : []), ...ahead, ...Object.keys(held)])) {
        await sync(id);
      }
    },

    async open(id: string) {
      await list.ensure(id);
      await sync(id);
    },

    async hold(id: string) {
      if (!store.getState().timelines[id]) await sync(id);
    },

    /** Fetches one conversation again, or forgets it if the person is no longer a member. */
    async refresh(id: string) {
      await list.refresh(id);
      if (store.getState().timelines[id]) await sync(id);
    },

    /** A new or changed message, from the socket or from the reply to one's own change. */
    async receive(message: Message) {
      await Promise.all([list.apply(message), timelines.apply(message)]);
    },

    async receiveMark(mark: ServerEvent<'message:read'>) {
      if (mark.userId === userId) await list.applyMark(mark.conversationId, mark.seq);
      else applyOthersMark(mark);
    },
  };
}
