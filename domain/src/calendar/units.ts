export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Epoch milliseconds. Rules and tables hold instants in this form, and the wire as ISO 8601. */
export type Instant = number;

export function toIso(instant: Instant): string;
export function toIso(instant: Instant | null): string | null;
export function toIso(instant: Instant | null) {
  return instant === null ? null : new Date(instant).toISOString();
}

const padded = (value: number, digits: number) => String(value).padStart(digits, '0');

/** The first ten characters of `toIso`, at a fraction of its cost. */
export function toIsoDate(instant: Instant): string {
  const at = new Date(instant);
  return `${padded(at.getUTCFullYear(), 4)}-${padded(at.getUTCMonth() + 1, 2)}-${padded(at.getUTCDate(), 2)}`;
}
