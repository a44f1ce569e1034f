import {
  isOpenAt,
  knownShifts,
  replaceableFrom,
  type AttendanceStatus,
} from '@allone/domain/attendance';
import { dateIn, toIso } from '@allone/domain/calendar';
import type { Reading } from '#platform/features/index';
import { presentRecord, presentShift } from '../days/present';
import { timelineOf } from '../days/read-days';
import { datesAroundNow } from './punch';
import { mayPunchFromDevice } from './verify-punch';

/** All that the check-in card and the check-in screen show of the caller. */
export async function attendanceStatusOf(context: Reading): Promise<AttendanceStatus> {
  const { actor, company, now } = context;
  const date = dateIn(company.zone, now);
  const timeline = await timelineOf(context, actor.id, datesAroundNow(context));
  const shifts = knownShifts(timeline, now);
  const open = timeline.records.find((record) => isOpenAt(record, now));

  // A night's record is dated yesterday, and still belongs on this morning's card.
  const todays = timeline.records.filter(
    ({ date: own, checkOutAt }) =>
      own === date || (checkOutAt !== null && dateIn(company.zone, checkOutAt) === date),
  );
  return {
    date,
    openRecord: open ? presentRecord(timeline, open, now) : null,
    closesAt: toIso(open?.closesAt ?? null),
    replaceableFrom: toIso(open ? replaceableFrom(open, shifts) : null),
    records: todays.map((record) => presentRecord(timeline, record, now)),
    shifts: shifts
      .filter(({ endsAt }) => endsAt > now)
      .map((shift) => ({ ...presentShift(shift), siteId: shift.siteId, attended: shift.attended })),
    deviceAllowed: mayPunchFromDevice(context),
  };
}
