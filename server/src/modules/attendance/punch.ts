import type { PunchRequest } from '@allone/domain/attendance';
import { dateIn, endOfDay } from '@allone/domain/calendar';
import { lockRows } from '#platform/database/index';
import { conflict } from '#platform/errors';
import type { Writing } from '#platform/features/index';
import { newId } from '#platform/ids';
import { closeWithoutCheckOut } from './close-lapsed-records';
import { findMarkedOpen, isOpenAt, presentRecord } from './record-queries';
import { verifyPunch } from './verify-punch';

export async function checkIn(change: Writing, { body }: { body: PunchRequest }) {
  const { db, actor, company, now } = change;
  const { site, evidence } = await verifyPunch(change, body);

  await lockRows(db, 'users', [actor.id]);
  const earlier = await findMarkedOpen(db, actor.id);
  if (earlier && isOpenAt(earlier, now)) {
    throw conflict('already_checked_in', 'You are already checked in');
  }
  if (earlier) await closeWithoutCheckOut(change, [earlier]);

  const date = dateIn(company.zone, now);
  const record = {
    id: newId(),
    userId: actor.id,
    date,
    checkInAt: now,
    checkOutAt: null,
    closesAt: endOfDay(company.zone, date),
    isOpen: true,
    siteId: site.id,
  };
  await db
    .insertInto('attendanceRecords')
    .values({ ...record, checkIn: JSON.stringify(evidence) })
    .execute();

  change.markStale([actor.id], '/attendance');
  return presentRecord({ ...record, siteName: site.name, checkIn: evidence, checkOut: null }, now);
}

export async function checkOut(change: Writing, { body }: { body: PunchRequest }) {
  const { db, actor, now } = change;
  const { evidence } = await verifyPunch(change, body);

  await lockRows(db, 'users', [actor.id]);
  const record = await findMarkedOpen(db, actor.id);
  if (!record || !isOpenAt(record, now)) throw conflict('not_checked_in', 'You are not checked in');

  // The server's clock may have been set back since the check-in.
  const closing = { checkOutAt: Math.max(now, record.checkInAt), isOpen: false };
  await db
    .updateTable('attendanceRecords')
    .set({ ...closing, checkOut: JSON.stringify(evidence) })
    .where('id', '=', record.id)
    .execute();

  change.markStale([actor.id], '/attendance');
  return presentRecord({ ...record, ...closing, checkOut: evidence }, now);
}
