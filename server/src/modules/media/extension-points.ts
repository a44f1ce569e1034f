import { extensionPoint, type Change, type Reading, type Scope } from '#platform/features/index';

/** A feature whose records hold media keys. Both answers should come from an index on the key. */
export interface MediaHolder {
  /** Those of the keys that are held by a record which the actor may see. */
  readable(context: Reading, keys: string[]): Promise<string[]>;
  /** Those of the keys that any record still holds. The others may be removed. */
  referenced(scope: Scope, keys: string[]): Promise<string[]>;
}

export const mediaHolders = extensionPoint<MediaHolder>();

/** May refuse that many more bytes, in the transaction that records them. */
export const uploadGuards = extensionPoint<(change: Change, bytes: number) => Promise<void>>();

/** Asks one holder after another, and returns the keys that none of them answered for. */
export async function unanswered(
  scope: Scope,
  keys: string[],
  ask: (holder: MediaHolder, keys: string[]) => Promise<string[]>,
) {
  const left = new Set(keys);
  for (const holder of mediaHolders.providers(scope)) {
    if (left.size === 0) break;
    for (const key of await ask(holder, [...left])) left.delete(key);
  }
  return left;
}
