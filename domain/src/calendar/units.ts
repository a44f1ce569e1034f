export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Epoch milliseconds. Rules and tables hold instants in this form, and the wire as ISO 8601. */
export type Instant = number;

export function toIso(instant: Instant): string;
export function toIso(instant: Instant | null): string | null;
export function toIso(instant: Instant | null) {
  if (instant === null) return null;
  const ms = Math.trunc(instant) - Math.floor(instant / DAY) * DAY;
  const part = (unit: number, within: number) => padded((ms % within) / unit, 2);
  const time = `${part(HOUR, DAY)}:${part(MINUTE, HOUR)}:${part(SECOND, MINUTE)}`;
  return `${toIsoDate(instant)}T${time}.${padded(ms % SECOND, 3)}Z`;
}

const padded = (value: number, digits: number) => String(Math.floor(value)).padStart(digits, '0');

const MAX_KNOWN_DATES = 5000;
const knownDates = new Map<number, string>();

/** `toISOString` is slow and the same few dates come up all the time, so they are remembered. */
export function toIsoDate(instant: Instant): string {
  const day = Math.floor(instant / DAY);
  const known = knownDates.get(day);
  if (known) return known;
  if (knownDates.size >= MAX_KNOWN_DATES) knownDates.clear();
  const [date = ''] = new Date(instant).toISOString().split('T');
  knownDates.set(day, date);
  return date;
}
