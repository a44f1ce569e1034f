import { HOUR, MINUTE, type CalendarDate, type Instant } from '../calendar';
import type { Interval, Shift } from '../shifts';
import { punchMethods } from './eligibility';

export const recordMethods = [...punchMethods, 'manual'] as const;
export type RecordMethod = (typeof recordMethods)[number];

export const VERY_LONG = 16 * HOUR;

/** These say how a punch was made, and need nobody's attention. */
const marks = ['wifi_name_only', 'browser', 'corrected', 'unverified'] as const;

/** These put a record on HR's list of exceptions. */
export const exceptionFlags = [
  'missing_check_out',
  'very_long',
  'gps_disagrees',
  'unknown_access_point',
  'unknown_address',
  'shared_device',
] as const;

/** On HR's list too, though it is about an attempt that was refused and left no record. */
export const MOCK_BLOCKED = 'mock_blocked';

export const recordFlags = [...exceptionFlags, ...marks] as const;
export type RecordFlag = (typeof recordFlags)[number];
export type ExceptionFlag = (typeof exceptionFlags)[number];

/** What attendance needs of a shift. A record keeps this much, so later edits change no history. */
export type ShiftCopy = Interval &
  Pick<Shift, 'date' | 'name' | 'siteId' | 'breakStartsAt' | 'breakEndsAt'> & {
    /** Copied on a day with leave, so it may be only the half that the leave left. */
    besideLeave?: true;
  };

/** A stretch of work. Its times are those that count: the punches', or an approved correction's. */
export interface WorkRecord {
  id: string;
  date: CalendarDate;
  checkInAt: Instant;
  checkOutAt: Instant | null;
  /** False once it is checked out of or replaced. It also lapses by itself, at `closesAt`. */
  isOpen: boolean;
  closesAt: Instant;
  /** The shifts that it attends if it lasts long enough, earliest first. */
  shifts: ShiftCopy[];
  /** What its punches and corrections were marked with. */
  flags: RecordFlag[];
  /** The exceptions that HR has looked at and let stand. */
  review: { flags: ExceptionFlag[] } | null;
}

export function isOpenAt(record: WorkRecord, now: Instant): boolean {
  return record.isOpen && now < record.closesAt;
}

/** How far the record has run. With no check-out, that is until it was closed. */
export function reachOf(record: WorkRecord, now: Instant): Instant {
  return record.checkOutAt ?? Math.min(now, record.closesAt);
}

export function minutesWorkedOn({ checkInAt, checkOutAt }: WorkRecord): number | null {
  return checkOutAt === null ? null : Math.floor((checkOutAt - checkInAt) / MINUTE);
}

export function flagsOf(record: WorkRecord, now: Instant): RecordFlag[] {
  const { checkInAt, checkOutAt, flags } = record;
  if (checkOutAt === null) return isOpenAt(record, now) ? flags : ['missing_check_out', ...flags];
  return checkOutAt - checkInAt > VERY_LONG ? ['very_long', ...flags] : flags;
}

const isException = (flag: RecordFlag): flag is ExceptionFlag =>
  exceptionFlags.some((exception) => exception === flag);

/** The flags that still wait for HR. */
export function exceptionsOf(record: WorkRecord, now: Instant): ExceptionFlag[] {
  return flagsOf(record, now)
    .filter(isException)
    .filter((flag) => !record.review?.flags.includes(flag));
}
