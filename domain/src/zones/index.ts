import { tzOffset } from '@date-fns/tz';
import { memoize } from 'es-toolkit';
import { DAY, MINUTE, toIso, type Instant, type Zone, type ZoneOffset } from '../calendar';

// Looking a zone up by name needs the full Intl, so only the server uses this folder.

export function isZoneName(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export const zoneNamed = memoize((name: string): Zone => {
  const lookUp = (instant: Instant) => tzOffset(name, new Date(instant));
  const atStartOf = memoize((day: number) => lookUp(day * DAY));

  // A look-up is slow, and is needed only on the rare day when the clocks change.
  return (instant) => {
    const day = Math.floor(instant / DAY);
    return atStartOf(day) === atStartOf(day + 1) ? atStartOf(day) : lookUp(instant);
  };
});

/** The zone's offsets between two instants, for `zoneFromOffsets`. */
export function offsetsBetween(zone: Zone, from: Instant, to: Instant): ZoneOffset[] {
  const start = from - (from % DAY);
  const offsets = [{ from: toIso(start), minutes: zone(start) }];
  for (let day = start; day < to; day += DAY) {
    if (zone(day) === zone(day + DAY)) continue;
    let change = day;
    while (zone(change) === zone(day)) change += 15 * MINUTE;
    offsets.push({ from: toIso(change), minutes: zone(change) });
  }
  return offsets;
}
