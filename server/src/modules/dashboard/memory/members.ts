import type { CalendarDate } from '@allone/domain/calendar';
import type { Db, Row } from '#platform/database/index';

const counted = ['departmentId', 'status', 'startDate', 'lastDay', 'attendanceExempt'] as const;

export interface Member extends Pick<Row<'users'>, 'id' | 'sortName' | (typeof counted)[number]> {
  /** Their place among all names. */
  rank: number;
}

/** Everyone who is or was on the staff, by name. */
export async function readMembers(db: Db) {
  const rows = await db
    .selectFrom('users')
    .select(['id', 'sortName', ...counted])
    .orderBy('sortName')
    .orderBy('id')
    .execute();
  return new Map<string, Member>(rows.map((row, rank) => [row.id, { ...row, rank }]));
}

/** False once something has changed that decides how, or under what, the person is counted. */
export function countsAlike(member: Member, before: Member | undefined) {
  return counted.every((column) => member[column] === before?.[column]);
}

export function isOnStaff({ status, startDate, lastDay }: Member, date: CalendarDate) {
  const hasLeft = status === 'disabled' ? date >= (lastDay ?? date) : date > (lastDay ?? date);
  return date >= (startDate ?? date) && !hasLeft;
}
