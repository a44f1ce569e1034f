import type { Instant } from '@allone/domain/calendar';

/** For each source of figures, the API paths whose changes outdate it. */
const sources = {
  names: ['/sites', '/departments'],
  tasks: ['/tasks', '/users'],
  signatures: ['/documents', '/users'],
  slots: ['/shifts'],
  waiting: ['/approvals', '/attendance', '/users'],
};

export type Source = keyof typeof sources;

export interface Kept<Value> {
  value: Value;
  /** When the clock alone outdates it. */
  until?: Instant;
}

/** Figures that a query gives, each kept until its source changes. */
export function createKeptFigures() {
  const kept = new Map<Source, Map<string, Promise<Kept<unknown>>>>();

  return {
    /** Returns whether any figure depends on the path. */
    outdate(path: string) {
      const outdated = (Object.keys(sources) as Source[]).filter((source) =>
        sources[source].some((prefix) => path.startsWith(prefix)),
      );
      for (const source of outdated) kept.delete(source);
      return outdated.length > 0;
    },

    async get<Value>(
      source: Source,
      key: string,
      now: Instant,
      read: () => Promise<Kept<Value>>,
    ): Promise<Kept<Value>> {
      const ofSource = kept.get(source) ?? new Map<string, Promise<Kept<unknown>>>();
      kept.set(source, ofSource);
      const earlier = await ofSource.get(key)?.catch(() => null);
      if (earlier && now < (earlier.until ?? Infinity)) return earlier as Kept<Value>;

      const reading = read();
      ofSource.set(key, reading);
      return reading;
    },
  };
}
