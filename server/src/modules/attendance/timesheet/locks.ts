import { addDays, type CalendarDate, type DateRange } from '@allone/domain/calendar';
import { OPEN_END } from '@allone/domain/shifts';
import { prepare, type Db } from '#platform/database/index';

export interface Lock extends DateRange {
  id: string;
  isStored: boolean;
}

const findLocks = prepare((db, { from, to }: DateRange) =>
  db
    .selectFrom('timesheetPeriods')
    .select(['id', 'fromDate as from', 'toDate as to', 'isStored'])
    .where('reopenedAt', 'is', null)
    .where('fromDate', '<=', to)
    .where('toDate', '>=', from)
    .orderBy('fromDate'),
);

/** The locked periods that share a date with the range, earliest first. */
export function locksIn(db: Db, range: DateRange): Promise<Lock[]> {
  return findLocks(db, range);
}

export function lockOn(locks: Lock[], date: CalendarDate): Lock | undefined {
  return locks.find(({ from, to }) => from <= date && date <= to);
}

export async function firstOpenDateAfter(db: Db, lock: Lock): Promise<CalendarDate> {
  let date = addDays(lock.to, 1);
  for (const later of await locksIn(db, { from: date, to: OPEN_END })) {
    if (later.from <= date) date = addDays(later.to, 1);
  }
  return date;
}
