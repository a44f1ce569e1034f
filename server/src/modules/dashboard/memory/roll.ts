import type { CalendarDate, Instant } from '@allone/domain/calendar';
import type { Mark } from '@allone/domain/dashboard';
import { withNeighbours } from '@allone/domain/shifts';
import { isEqual } from 'es-toolkit';
import type { Member } from './members';

export interface Entry {
  /** Null for somebody who was not on the staff that day. */
  day: Mark | null;
  /** Their shift that runs into the next day. */
  night: Mark | null;
  changesAt: Instant | null;
}

export type Roll = ReturnType<typeof createRoll>;

/** Everyone's marks on one date, and whose are out of date. */
export function createRoll(date: CalendarDate, userIds: string[]) {
  const entries = new Map<string, Entry>();
  const outdated = new Set(userIds);
  const derived = new Map<string, unknown>();
  let derivedFor: Member[] = [];
  let changesAt = Infinity;

  return {
    date,
    /** The dates whose changes can alter it, since a night reaches into the next day. */
    reach: withNeighbours({ from: date, to: date }),
    outdated,
    /** The register's latest step that left none of it outdated. */
    wholeAtStep: 0,
    entryOf: (userId: string) => entries.get(userId),

    /** No entry changes by the clock alone before this, unless it is known to be outdated. */
    changesAt: () => (outdated.size > 0 ? -Infinity : changesAt),

    put(userId: string, entry: Entry) {
      // A check-in outdates the days on either side too, and seldom changes them.
      if (derived.size > 0 && !isEqual(entries.get(userId), entry)) derived.clear();
      entries.set(userId, entry);
      outdated.delete(userId);
      changesAt = Math.min(changesAt, entry.changesAt ?? Infinity);
    },

    /** Outdates the entries that the clock has overtaken. */
    advanceTo(now: Instant) {
      if (now < changesAt) return;
      changesAt = Infinity;
      for (const [userId, entry] of entries) {
        if (entry.changesAt === null) continue;
        if (entry.changesAt <= now) outdated.add(userId);
        else changesAt = Math.min(changesAt, entry.changesAt);
      }
    },

    /** Works something out from the entries and the members, and keeps it until either changes. */
    derive<Value>(members: Member[], key: string, compute: () => Value): Value {
      if (members !== derivedFor) derived.clear();
      derivedFor = members;
      if (!derived.has(key)) derived.set(key, compute());
      return derived.get(key) as Value;
    },
  };
}
