import { addDays, type CalendarDate } from './dates';
import { DAY, fromIsoDate, MINUTE, sinceMidnight, toIso, toIsoDate, type Instant } from './units';

/** A time zone: how many minutes its clocks are ahead of UTC at an instant. */
export type Zone = (instant: Instant) => number;

export interface ZoneOffset {
  from: string;
  minutes: number;
}

/** The app's zone, from the server's list: not every phone can look a zone up by name. */
export function zoneFromOffsets(offsets: ZoneOffset[]): Zone {
  const newestFirst = offsets
    .map(({ from, minutes }) => ({ from: Date.parse(from), minutes }))
    .reverse();
  const oldest = offsets[0]?.minutes ?? 0;
  return (instant) => newestFirst.find(({ from }) => from <= instant)?.minutes ?? oldest;
}

/** What a wall clock in the zone reads, as `YYYY-MM-DDTHH:mm:ss`. */
export function wallClockIn(zone: Zone, instant: Instant): string {
  return toIso(instant + zone(instant) * MINUTE).slice(0, 19);
}

export function dateIn(zone: Zone, instant: Instant): CalendarDate {
  return toIsoDate(instant + zone(instant) * MINUTE);
}

/** `HH:mm`. */
export function timeIn(zone: Zone, instant: Instant): string {
  return wallClockIn(zone, instant).slice(11, 16);
}

/**
 * When a wall clock in the zone reads this date and time (`HH:mm` or `HH:mm:ss`). A time that
 * happens twice means the first, and one that a clock change skips moves on by the gap.
 */
export function instantAt(zone: Zone, date: CalendarDate, time: string): Instant {
  const wall = fromIsoDate(date) + sinceMidnight(time);
  const readsRight = (instant: Instant) => instant + zone(instant) * MINUTE === wall;
  const beforeChange = wall - zone(wall - DAY) * MINUTE;
  const afterChange = wall - zone(wall + DAY) * MINUTE;
  return !readsRight(beforeChange) && readsRight(afterChange) ? afterChange : beforeChange;
}

export function startOfDay(zone: Zone, date: CalendarDate): Instant {
  return instantAt(zone, date, '00:00');
}

/** The first instant that no longer belongs to the date. */
export function endOfDay(zone: Zone, date: CalendarDate): Instant {
  return startOfDay(zone, addDays(date, 1));
}
