import {
  exceptionsOf,
  shiftsAttendedBy,
  type AttendanceException,
} from '@allone/domain/attendance';
import { toIso, type Instant } from '@allone/domain/calendar';
import { uniq } from 'es-toolkit';
import { schedulesOf } from '#modules/shifts/index';
import { mayDecideFor, peopleByIds, requireUser } from '#modules/staff/index';
import { audit } from '#platform/audit';
import { fetchPage, lockRows, type Db } from '#platform/database/index';
import { conflict, forbidden, notFound, Refusal } from '#platform/errors';
import type { Input, Reading, Scope, Staging, Writing } from '#platform/features/index';
import { datesOf, selectFullRecords, updateRecord, type FullRecord } from '../days/records';
import { announceDays } from '../days/settle';
import { applyDecision, reasonOf } from './decide-request';
import { fileCorrection } from './request-correction';

/** Each half has an index. A record that has lapsed is listed before any sweep has marked it. */
function exceptionIds(db: Db, now: Instant) {
  const ids = db.selectFrom('attendanceRecords').select('id');
  return ids
    .where((row) => row.ref('needsReview'))
    .union(ids.where((row) => row.ref('isOpen')).where('closesAt', '<=', now));
}

export async function countExceptions({ db, now }: Scope) {
  const { count } = await db
    .selectFrom(exceptionIds(db, now).as('exceptions'))
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** What a missing check-out can be set to. Leave that was approved since may have moved it. */
async function shiftEndOf(scope: Scope, record: FullRecord): Promise<Instant | null> {
  const { userId, checkInAt, checkOutAt, shifts } = record;
  if (checkOutAt !== null || shifts.length === 0) return null;
  const schedule = (await schedulesOf(scope, [userId], datesOf(record))).daysOf(userId);
  const end = shiftsAttendedBy(record, schedule, scope.now).at(-1)?.endsAt ?? 0;
  return end > checkInAt ? end : null;
}

export async function listExceptions(
  context: Reading,
  { query }: Input<'GET /attendance/exceptions'>,
) {
  const { db, now } = context;
  const records = selectFullRecords(db).where('records.id', 'in', exceptionIds(db, now));
  const { rows, nextCursor } = await fetchPage(records, query, {
    by: [
      ['records.date', 'string'],
      ['records.id', 'string'],
    ],
    direction: 'desc',
    keyOf: (row) => [row.date, row.id],
  });
  const people = await peopleByIds(
    db,
    rows.map(({ userId }) => userId),
  );
  const items: AttendanceException[] = [];
  for (const record of rows) {
    const person = people.get(record.userId);
    if (!person) continue;
    items.push({
      id: record.id,
      person,
      date: record.date,
      checkInAt: toIso(record.checkInAt),
      checkOutAt: toIso(record.checkOutAt),
      flags: exceptionsOf(record, now),
      shiftEndsAt: toIso(await shiftEndOf(context, record)),
    });
  }
  return { items, nextCursor };
}

type Clearing = Input<'POST /attendance/exceptions/clear'>['body'];

export async function clearExceptions(context: Staging, { body }: { body: Clearing }) {
  const failed = [];
  const ids = uniq(body.recordIds);
  for (const id of ids) {
    try {
      await context.write((change) => clearException(change, id, body));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      failed.push({ id, code: error.code, message: reasonOf(error) });
    }
  }
  return { done: ids.length - failed.length, failed };
}

export async function clearException(
  change: Writing,
  id: string,
  { how, note }: Omit<Clearing, 'recordIds'>,
) {
  const { db, actor } = change;
  const read = () => selectFullRecords(db).where('records.id', '=', id).executeTakeFirst();
  const userId = (await read())?.userId;
  if (userId) await lockRows(db, 'users', [userId]);
  const record = await read();
  if (!record) throw notFound('Record');
  if (!(await mayDecideFor(db, actor, record.userId))) {
    throw forbidden('Another HR admin must clear your own record');
  }

  // Clearing twice, as after a lost reply, is no fault.
  if (exceptionsOf(record, change.now).length === 0) return;
  await (how === 'shift_end' ? checkOutAtShiftEnd : letStand)(change, record, note || null);
  change.markStale('overseeCompany', '/attendance/exceptions');
}

async function checkOutAtShiftEnd(change: Writing, record: FullRecord, note: string | null) {
  const checkOutAt = await shiftEndOf(change, record);
  if (checkOutAt === null) {
    throw conflict('no_shift_end', 'Only a missing check-out from a shift can be set to its end');
  }
  const reason = note ?? 'Missing check-out, set to the end of the shift';
  const request = await fileCorrection(change, record.userId, {
    recordId: record.id,
    checkOutAt,
    reason,
  });
  await applyDecision(change, request, { approved: true });
}

async function letStand(change: Writing, record: FullRecord, note: string | null) {
  const { db, actor, now } = change;
  const cleared = exceptionsOf(record, now);
  const flags = [...(record.review?.flags ?? []), ...cleared];
  const isOpen = record.isOpen && !cleared.includes('missing_check_out');
  await updateRecord(change, { ...record, isOpen, review: { flags, by: actor.id, at: now, note } });

  await audit(change, {
    action: 'attendance_exception.cleared',
    subject: { id: record.id, name: (await requireUser(db, record.userId)).fullName },
    after: { date: record.date, flags: cleared },
  });
  announceDays(change, { userIds: [record.userId], range: datesOf(record) });
}
