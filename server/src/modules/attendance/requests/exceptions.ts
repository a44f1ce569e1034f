import {
  exceptionsOf,
  MOCK_BLOCKED,
  shiftsAttendedBy,
  type AttendanceException,
} from '@allone/domain/attendance';
import { toIso, type Instant } from '@allone/domain/calendar';
import { keyBy } from 'es-toolkit';
import { schedulesOf } from '#modules/shifts/index';
import { peopleByIds } from '#modules/staff/index';
import { fetchPage, type Db } from '#platform/database/index';
import type { Input, Reading, Scope } from '#platform/features/index';
import { datesOf, hasLapsed, selectFullRecords, type FullRecord } from '../days/records';
import { waitingAlerts } from './mock-alerts';

/**
 * Each part has an index, which a plain `union` may pass over to get its rows sorted. A record that
 * has lapsed is listed before any sweep has marked it.
 */
function selectExceptions(db: Db, now: Instant) {
  const records = db
    .selectFrom('attendanceRecords')
    .select(['id', 'date', 'userId', 'checkInAt as at']);
  const all = records
    .where((row) => row.ref('needsReview'))
    .unionAll(records.where(hasLapsed(now)).where((row) => row.not(row.ref('needsReview'))))
    .unionAll(waitingAlerts(db).select(['id', 'date', 'userId', 'at']));
  return db.selectFrom(all.as('exceptions'));
}

export async function countExceptions({ db, now }: Scope) {
  const { count } = await selectExceptions(db, now)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/**
 * Returns what each missing check-out can be set to, by the record's id. Leave that was approved
 * since may have moved it.
 */
export async function shiftEndsOf(scope: Scope, records: FullRecord[]) {
  const ends = new Map<string, Instant>();
  const missing = records.filter(({ checkOutAt, shifts }) => !checkOutAt && shifts.length > 0);
  if (missing.length === 0) return ends;

  const userIds = missing.map(({ userId }) => userId);
  const schedules = await schedulesOf(scope, userIds, datesOf(...missing));
  for (const record of missing) {
    const attended = shiftsAttendedBy(record, schedules.daysOf(record.userId), scope.now);
    const end = attended.at(-1)?.endsAt ?? 0;
    if (end > record.checkInAt) ends.set(record.id, end);
  }
  return ends;
}

export async function listExceptions(
  context: Reading,
  { query }: Input<'GET /attendance/exceptions'>,
) {
  const { db, now } = context;
  const { rows, nextCursor } = await fetchPage(selectExceptions(db, now).selectAll(), query, {
    by: [
      ['exceptions.date', 'string'],
      ['exceptions.id', 'string'],
    ],
    direction: 'desc',
    keyOf: (row) => [row.date, row.id],
  });
  const ids = rows.map(({ id }) => id);
  const found = await selectFullRecords(db).where('records.id', 'in', ids).execute();
  const records = keyBy(found, ({ id }) => id);
  const shiftEnds = await shiftEndsOf(context, found);
  const people = await peopleByIds(
    db,
    rows.map(({ userId }) => userId),
  );

  const items = rows.map(({ id, date, userId, at }): AttendanceException => {
    const record = records[id];
    return {
      id,
      person: people.get(userId)!,
      date,
      checkInAt: toIso(at),
      checkOutAt: toIso(record?.checkOutAt ?? null),
      flags: record ? exceptionsOf(record, now) : [MOCK_BLOCKED],
      shiftEndsAt: toIso(shiftEnds.get(id) ?? null),
    };
  });
  return { items, nextCursor };
}
