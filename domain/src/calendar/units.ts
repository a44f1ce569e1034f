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
  const [minute, second] = [Math.floor(ms / MINUTE), Math.floor((ms % MINUTE) / SECOND)];
  const fraction = String(ms % SECOND).padStart(3, '0');
  return `${toIsoDate(instant)}T${timeOfMinute(minute)}:${twoDigits(second)}.${fraction}Z`;
}

const MAX_REMEMBERED = 5000;

/** `Date` is slow to read and write text, and the same few dates come up all the time. */
function remembering<Key, Value>(compute: (key: Key) => Value) {
  const known = new Map<Key, Value>();
  return (key: Key): Value => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size >= MAX_REMEMBERED) known.clear();
      known.set(key, (value = compute(key)));
    }
    return value;
  };
}

const twoDigits = (value: number) => String(value).padStart(2, '0');

const timeOfMinute = remembering((minute: number) =>
  [Math.floor(minute / 60), minute % 60].map(twoDigits).join(':'),
);

const dateOfDay = remembering((day: number) => {
  const [date = ''] = new Date(day * DAY).toISOString().split('T');
  return date;
});

export function toIsoDate(instant: Instant): string {
  return dateOfDay(Math.floor(instant / DAY));
}

/** The instant at which a date begins in UTC. */
export const fromIsoDate = remembering((date: string): Instant => Date.parse(date));

/** How long after midnight a clock reads `HH:mm` or `HH:mm:ss`. */
export const sinceMidnight = remembering((time: string) => Date.parse(`1970-01-01T${time}Z`));
