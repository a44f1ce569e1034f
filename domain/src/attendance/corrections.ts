import { HOUR, type Instant } from '../calendar';
import { isOpenAt, type WorkRecord } from './record';

export const LONGEST_CORRECTION = 48 * HOUR;

export interface Times {
  checkInAt: Instant;
  checkOutAt: Instant | null;
  isOpen: boolean;
}

export interface TimesProblem {
  field: 'checkInAt' | 'checkOutAt';
  message: string;
}

/** An open record runs on. Of one that closed with no check-out, only the beginning is known. */
function endOf({ checkInAt, checkOutAt, isOpen }: Times) {
  return checkOutAt ?? (isOpen ? Infinity : checkInAt + 1);
}

/** Why a record cannot have these times, beside the person's other records. */
export function problemWithTimes(
  times: Times,
  others: WorkRecord[],
  now: Instant,
): TimesProblem | null {
  const { checkInAt, checkOutAt } = times;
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

  const end = endOf(times);
  const other = others.find(
    (record) =>
      record.checkInAt < end && checkInAt < endOf({ ...record, isOpen: isOpenAt(record, now) }),
  );
  if (!other) return null;
  const field = checkOutAt !== null && other.checkInAt > checkInAt ? 'checkOutAt' : 'checkInAt';
  return { field, message: 'This overlaps another record' };
}
