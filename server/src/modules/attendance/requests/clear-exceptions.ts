import { exceptionsOf } from '@allone/domain/attendance';
import { uniq } from 'es-toolkit';
import { mayDecideFor, requireUser } from '#modules/staff/index';
import { audit } from '#platform/audit';
import { lockRows } from '#platform/database/index';
import { conflict, forbidden, notFound, Refusal } from '#platform/errors';
import type { Input, Staging, Writing } from '#platform/features/index';
import { datesOf, selectFullRecords, updateRecord, type FullRecord } from '../days/records';
import { announceDays } from '../days/settle';
import { applyDecision, reasonOf } from './decide-request';
import { shiftEndsOf } from './exceptions';
import { findAlert, reviewMockAlert } from './mock-alerts';
import { fileCorrection } from './request-correction';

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
  const userId = ((await read()) ?? (await findAlert(db, id)))?.userId;
  if (!userId) throw notFound('Record');
  await lockRows(db, 'users', [userId]);
  if (!(await mayDecideFor(db, actor, userId))) {
    throw forbidden('Another HR admin must clear your own record');
  }

  const record = await read();
  // Clearing twice, as after a lost reply, is no fault.
  if (record && exceptionsOf(record, change.now).length === 0) return;
  if (how === 'shift_end') await checkOutAtShiftEnd(change, record, note || null);
  else if (record) await letStand(change, record, note || null);
  else await reviewMockAlert(change, id, note || null);
  change.markStale('overseeCompany', '/attendance/exceptions');
}

async function checkOutAtShiftEnd(
  change: Writing,
  record: FullRecord | undefined,
  note: string | null,
) {
  const checkOutAt = record && (await shiftEndsOf(change, [record])).get(record.id);
  if (!record || !checkOutAt) {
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
