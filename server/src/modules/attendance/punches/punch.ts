import {
  isOpenAt,
  knownShifts,
  planRecord,
  replaceableFrom,
  shiftForCheckIn,
} from '@allone/domain/attendance';
import { addDays, dateIn, type DateRange } from '@allone/domain/calendar';
import { union } from 'es-toolkit';
import { lockRows } from '#platform/database/index';
import { conflict } from '#platform/errors';
import type { Scope, Staging, Writing } from '#platform/features/index';
import { newId } from '#platform/ids';
import { presentRecord } from '../days/present';
import { plainTimelineOf } from '../days/read-days';
import {
  datesOf,
  findMarkedOpen,
  insertRecord,
  updateRecord,
  type FullRecord,
} from '../days/records';
import { announceDays, settle } from '../days/settle';
import { raiseMockAlert } from '../requests/mock-alerts';
import { PunchRefused, verifyPunch, type PunchInput } from './verify-punch';

/** Covers every shift that a check-in can be for, and every record that can still be open. */
export function datesAroundNow({ company, now }: Scope): DateRange {
  const today = dateIn(company.zone, now);
  return { from: addDays(today, -1), to: today };
}

export async function checkIn(change: Writing, input: PunchInput) {
  const { db, actor, company, now } = change;
  await lockRows(db, 'users', [actor.id]);
  const timeline = await plainTimelineOf(change, actor.id, datesAroundNow(change));
  const shifts = knownShifts(timeline, now);

  const earlier = await findMarkedOpen(db, actor.id);
  if (earlier && isOpenAt(earlier, now) && now < (replaceableFrom(earlier, shifts) ?? Infinity)) {
    throw conflict('already_checked_in', 'You are already checked in');
  }
  const rostered = shiftForCheckIn(shifts, now);
  const { site, method, evidence } = await verifyPunch(change, input, rostered?.siteId);

  if (earlier) {
    const closed = { ...earlier, isOpen: false, closesAt: Math.min(earlier.closesAt, now) };
    await updateRecord(change, closed);
    timeline.put(closed);
    announceDays(change, { userIds: [actor.id], range: datesOf(closed) });
  }

  const record: FullRecord = {
    id: newId(),
    userId: actor.id,
    ...planRecord(company.zone, shifts, now),
    checkInAt: now,
    checkOutAt: null,
    isOpen: true,
    siteId: site.id,
    siteName: site.name,
    method,
    flags: evidence.flags,
    review: null,
    checkIn: evidence,
    checkOut: null,
  };
  await insertRecord(change, record);
  timeline.put(record);
  await settle(change, [timeline], datesOf(record));
  return presentRecord(timeline, record, now);
}

export async function checkOut(change: Writing, input: PunchInput) {
  const { db, actor, now } = change;
  await lockRows(db, 'users', [actor.id]);
  const open = await findMarkedOpen(db, actor.id);
  if (!open || !isOpenAt(open, now)) throw conflict('not_checked_in', 'You are not checked in');
  const { evidence } = await verifyPunch(change, input, open.siteId ?? undefined);

  const record: FullRecord = {
    ...open,
    // The server's clock may have been set back since the check-in.
    checkOutAt: Math.max(now, open.checkInAt),
    isOpen: false,
    flags: union(open.flags, evidence.flags),
    checkOut: evidence,
  };
  await updateRecord(change, record);
  const timeline = await plainTimelineOf(change, actor.id, datesOf(record));
  await settle(change, [timeline], datesOf(record));
  return presentRecord(timeline, record, now);
}

/** The route for one direction. A refused attempt is stored in a transaction of its own. */
export function punchRoute(direction: 'in' | 'out') {
  const punch = direction === 'in' ? checkIn : checkOut;
  return (context: Staging, input: PunchInput) =>
    context
      .writeOnce((change) => punch(change, input))
      .catch(async (error: unknown) => {
        if (error instanceof PunchRefused) {
          await context.write((change) => keepRefused(change, direction, error));
        }
        throw error;
      });
}

export async function keepRefused(change: Writing, direction: 'in' | 'out', refused: PunchRefused) {
  const { reason, evidence } = refused;
  const userId = change.actor.id;
  await change.db
    .insertInto('refusedPunches')
    .values({
      id: newId(),
      userId,
      at: evidence.at,
      direction,
      reason,
      evidence: JSON.stringify(evidence),
    })
    .execute();
  if (reason === 'mock') await raiseMockAlert(change, evidence.at);
  change.markStale([userId], '/attendance/day');
}
