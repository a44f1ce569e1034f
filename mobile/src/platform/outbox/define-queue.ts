import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { t } from '@/text';

import { ApiError, type Upload } from '../api';
import { outbox } from './outbox';
import { keepQueuedFile } from './queued-files';
import type { OutboxItem, Send } from './types';

export interface Queue<Payload> {
  kind: string;
  /** Resolves once the item is saved on the device. If that fails, keep the draft. */
  add: (item: { lane: string; payload: Payload; files?: Upload[]; id?: string }) => Promise<void>;
  /** Oldest first, the failed ones too. */
  items: () => OutboxItem<Payload>[];
}

/**
 * A kind of write that may wait for a connection. Define it in a module that loads with the first
 * screen. `send` must be safe to repeat, and should put the reply in the cache before it resolves.
 * If it throws what `isTemporary`, the lane waits; anything else fails the item.
 */
export function defineQueue<Payload>(kind: string, send: Send<Payload>): Queue<Payload> {
  outbox.register(kind, send);
  return {
    kind,
    items: () => ofKind<Payload>(outbox.store.getState().items, kind),

    async add({ lane, payload, files: sources = [], id = randomUUID() }) {
      const copies = sources.map((source) => ({
        source,
        file: { id: randomUUID(), name: source.name, type: source.type },
      }));
      const files = copies.map(({ file }) => file);
      const keepFiles = () =>
        Promise.all(copies.map(({ file, source }) => keepQueuedFile(file, source)));

      await outbox.add({ id, kind, lane, payload, files }, keepFiles).catch(() => {
        throw new ApiError('refused', { status: 400, message: t('outbox.notSaved') });
      });
    },
  };
}

/** The items of a queue that have not reached the server, oldest first. */
export function useQueued<Payload>(
  { kind }: Queue<Payload>,
  isWanted: (item: OutboxItem<Payload>) => boolean = () => true,
): OutboxItem<Payload>[] {
  return useStore(
    outbox.store,
    useShallow(({ items }) => ofKind<Payload>(items, kind).filter(isWanted)),
  );
}

function ofKind<Payload>(items: OutboxItem[], kind: string) {
  return items.filter((item) => item.kind === kind) as OutboxItem<Payload>[];
}
