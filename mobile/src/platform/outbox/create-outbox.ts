import { createStore } from 'zustand/vanilla';

import type { NewItem, OutboxItem, OutboxStorage, Send } from './types';

const FIRST_PAUSE = 1_000;
const LONGEST_PAUSE = 30_000;

interface Surroundings {
  now: () => number;
  /** What to tell the author of an error, or null where trying again later may help. */
  refusalIn: (error: unknown, attempts: number) => string | null;
}

interface Lane {
  busy: boolean;
  attempts: number;
  /** Woken while busy: the attempt under way may have begun before the connection returned. */
  woken: boolean;
  pause?: ReturnType<typeof setTimeout>;
}

/** The queue itself. It knows nothing of React, the device or the network. */
export function createOutbox({ now, refusalIn }: Surroundings) {
  const store = createStore(() => ({ items: [] as OutboxItem[] }));
  const senders = new Map<string, Send>();
  const unsaved = new Set<string>();
  let session: { storage: OutboxStorage; lanes: Map<string, Lane> } | null = null;

  const items = () => store.getState().items;
  const find = (id: string) => items().find((item) => item.id === id);
  const forget = (id: string) => store.setState({ items: items().filter((it) => it.id !== id) });

  async function change(id: string, changes: Partial<OutboxItem>) {
    const before = find(id);
    if (!before) return;
    const changed = { ...before, ...changes };
    store.setState({ items: items().map((item) => (item === before ? changed : item)) });
    // The first copy is safe, and sending that one again does no harm.
    await session?.storage.save(changed).catch(() => undefined);
  }

  async function discard(id: string) {
    const item = find(id);
    if (!item) return;
    forget(id);
    await session?.storage.remove(item);
  }

  async function drain(name: string) {
    const own = session;
    if (!own) return;
    const lane = own.lanes.get(name) ?? { busy: false, attempts: 0, woken: false };
    own.lanes.set(name, lane);
    lane.woken = lane.busy;
    if (lane.busy) return;
    clearTimeout(lane.pause);

    const item = items().find((queued) => queued.lane === name && queued.failure === null);
    const send = item && senders.get(item.kind);
    if (!item || !send || unsaved.has(item.id)) return;

    lane.busy = true;
    lane.attempts += 1;
    const isDone = await attempt(item, send, lane.attempts);
    lane.busy = false;
    if (session !== own) return;

    if (isDone) lane.attempts = 0;
    if (isDone || lane.woken) return void drain(name);
    const pause = Math.min(FIRST_PAUSE * 2 ** (lane.attempts - 1), LONGEST_PAUSE);
    lane.pause = setTimeout(() => void drain(name), pause);
  }

  /** Says whether the lane may move on. */
  async function attempt(item: OutboxItem, send: Send, attempts: number) {
    const own = session;
    try {
      await send(item, (payload) => change(item.id, { payload }));
      if (session === own) await discard(item.id);
      return true;
    } catch (error) {
      const failure = refusalIn(error, attempts);
      if (failure !== null && session === own) await change(item.id, { failure });
      return failure !== null;
    }
  }

  /** Tries every lane now, as when the connection has come back. */
  function wake() {
    for (const lane of new Set(items().map((item) => item.lane))) void drain(lane);
  }

  function close() {
    for (const lane of session?.lanes.values() ?? []) clearTimeout(lane.pause);
    session = null;
    store.setState({ items: [] });
  }

  return {
    store,
    wake,
    close,
    discard,

    async open(storage: OutboxStorage) {
      close();
      const opened = { storage, lanes: new Map<string, Lane>() };
      session = opened;
      const saved = await storage.load();
      if (session !== opened) return;
      store.setState({ items: [...saved.sort((a, b) => a.queuedAt - b.queuedAt), ...items()] });
      wake();
    },

    register<Payload>(kind: string, send: Send<Payload>) {
      senders.set(kind, send as Send);
      wake();
    },

    /** Shows the item at once, and sends it once it is saved. Rejects if it cannot be saved. */
    async add(newItem: NewItem, keepFiles?: () => Promise<unknown>) {
      const own = session;
      if (!own) throw new Error('The outbox is closed');
      const queuedAt = Math.max(now(), (items().at(-1)?.queuedAt ?? 0) + 1);
      const item = { ...newItem, queuedAt, failure: null };
      unsaved.add(item.id);
      store.setState({ items: [...items(), item] });
      try {
        await keepFiles?.();
        if (session === own && find(item.id)) await own.storage.save(item);
      } catch (error) {
        await discard(item.id);
        throw error;
      } finally {
        unsaved.delete(item.id);
        void drain(item.lane);
      }
    },

    async retry(id: string) {
      await change(id, { failure: null });
      wake();
    },
  };
}
