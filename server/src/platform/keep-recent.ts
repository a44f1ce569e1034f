import { LRUCache } from 'lru-cache';

/** A store of the values last asked for. A key must name all that its value is made from. */
export function keepRecent<Value extends object>(max: number) {
  const values = new LRUCache<string, Value, () => Value>({
    max,
    memoMethod: (_key, _stale, { context: make }) => make(),
  });
  return (key: string, make: () => Value) => values.memo(key, { context: make });
}
