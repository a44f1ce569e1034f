import type { AttendanceStatus } from '@allone/domain/attendance';
import { dateIn, monthOf, rangeOfMonth, type DateRange } from '@allone/domain/calendar';
import { prepare, wholeList } from '#platform/database/index';
import type { Input, Reading } from '#platform/features/index';
import { findMarkedOpen, isOpenAt, presentRecord, selectRecords } from './record-queries';
import { mayPunchFromDevice } from './verify-punch';

const recordsBetween = prepare((db, { userId, from, to }: DateRange & { userId: string }) =>
  selectRecords(db)
    .where('userId', '=', userId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date')
    .orderBy('checkInAt'),
);

async function ownRecords({ db, actor, now }: Reading, range: DateRange) {
  const records = await recordsBetween(db, { ...range, userId: actor.id });
  return records.map((record) => presentRecord(record, now));
}

export async function listRecords(context: Reading, { query }: Input<'GET /attendance/records'>) {
  const month = query.month ?? monthOf(dateIn(context.company.zone, context.now));
  return wholeList(await ownRecords(context, rangeOfMonth(month)));
}

export async function getStatus(context: Reading): Promise<AttendanceStatus> {
  const { db, actor, company, now } = context;
  const date = dateIn(company.zone, now);
  const record = await findMarkedOpen(db, actor.id);
  return {
    date,
    openRecord: record && isOpenAt(record, now) ? presentRecord(record, now) : null,
    records: await ownRecords(context, { from: date, to: date }),
    deviceAllowed: mayPunchFromDevice(context),
  };
}
