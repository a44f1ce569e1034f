/** A copy of a picked file, kept on the device for as long as its item is queued. */
export interface KeptFile {
  id: string;
  name: string;
  type: string;
}

export interface OutboxItem<Payload = unknown> {
  /** Stays the same through every retry and restart, so it serves as the idempotency key. */
  id: string;
  kind: string;
  /** Items of one lane leave one at a time, in order. Lanes do not wait for each other. */
  lane: string;
  /** Anything that survives JSON. */
  payload: Payload;
  files: KeptFile[];
  /** Epoch milliseconds, and unique, so it also gives the order. */
  queuedAt: number;
  /** Why it was refused, fit to show. It then waits for a retry, and its lane goes on. */
  failure: string | null;
}

export type NewItem = Pick<OutboxItem, 'id' | 'kind' | 'lane' | 'payload' | 'files'>;

/** Resolves once the server has the item. `remember` saves progress, such as an upload's key. */
export type Send<Payload = unknown> = (
  item: OutboxItem<Payload>,
  remember: (payload: Payload) => Promise<void>,
) => Promise<unknown>;

/** One person's saved items. */
export interface OutboxStorage {
  load: () => Promise<OutboxItem[]>;
  save: (item: OutboxItem) => Promise<void>;
  remove: (item: OutboxItem) => Promise<void>;
}
