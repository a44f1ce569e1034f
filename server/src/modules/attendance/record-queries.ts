import type { AttendanceRecord } from '@allone/domain/attendance';
import { MINUTE, toIso, type Instant } from '@allone/domain/calendar';
import { uniq } from 'es-toolkit';
import type { InferResult } from 'kysely';
import { prepare, type Db } from '#platform/database/index';

export const selectRecords = (db: Db) =>
  db
    .selectFrom('attendanceRecords as records')
    .innerJoin('sites', 'sites.id', 'records.siteId')
    .selectAll('records')
    .select('sites.name as siteName');

export type RecordRow = Omit<InferResult<ReturnType<typeof selectRecords>>[number], 'companyId'>;

const markedOpen = prepare((db, { userId }: { userId: string }) =>
  selectRecords(db)
    .where('userId', '=', userId)
    .where((row) => row.ref('isOpen')),
);

/** The person's record that is marked open. It may have lapsed without a sweep seeing it yet. */
export async function findMarkedOpen(db: Db, userId: string): Promise<RecordRow | undefined> {
  const [record] = await markedOpen(db, { userId });
  return record;
}

export function isOpenAt(record: RecordRow, now: Instant) {
  return record.isOpen && now < record.closesAt;
}

export function presentRecord(record: RecordRow, now: Instant): AttendanceRecord {
  const { checkIn, checkOut, checkInAt, checkOutAt } = record;
  const flags = uniq([...checkIn.flags, ...(checkOut?.flags ?? [])]);
  if (checkOutAt === null && !isOpenAt(record, now)) flags.push('missing_check_out');
  return {
    id: record.id,
    userId: record.userId,
    date: record.date,
    checkInAt: toIso(checkInAt),
    checkOutAt: toIso(checkOutAt),
    siteId: record.siteId,
    siteName: record.siteName,
    method: checkIn.method,
    lat: checkIn.lat,
    lng: checkIn.lng,
    accuracyM: checkIn.accuracyM,
    // Only a shift can make somebody late.
    late: false,
    minutesWorked: checkOutAt === null ? null : Math.floor((checkOutAt - checkInAt) / MINUTE),
    flags,
  };
}
