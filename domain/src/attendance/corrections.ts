import { HOUR, type Instant } from '../calendar';
import { isOpenAt, type WorkRecord } from './record';

export const LONGEST_CORRECTION = 48 * HOUR;

export interface Times {
  checkInAt: Instant;
  checkOutAt: Instant | null;
}

export interface TimesProblem {
  field: keyof Times;
  message: string;
}

/** Why a record cannot have these times, beside the person's other records. */
export function problemWithTimes(
  { checkInAt, checkOutAt }: Times,
  others: WorkRecord[],
  now: Instant,
): TimesProblem | null {
  const future = 'This lies in the future';
  if (checkInAt > now) return { field: 'checkInAt', message: future };
  if (checkOutAt !== null) {
    const field = 'checkOutAt';
    if (checkOutAt <= checkInAt)
      return { field, message: 'The check-out must be after the check-in' };
    if (checkOutAt > now) return { field, message: future };
    if (checkOutAt - checkInAt > LONGEST_CORRECTION) {
      return { field, message: 'A record can last at most 48 hours' };
    }
  }

  // With no check-out, all that is known of a closed record is the moment at which it began.
  const end = checkOutAt ?? checkInAt + 1;
  const endOf = (other: WorkRecord) =>
    other.checkOutAt ?? (isOpenAt(other, now) ? Infinity : other.checkInAt + 1);
  const other = others.find((record) => record.checkInAt < end && checkInAt < endOf(record));
  if (!other) return null;
  const field = checkOutAt !== null && other.checkInAt > checkInAt ? 'checkOutAt' : 'checkInAt';
  return { field, message: 'This overlaps another record' };
}
