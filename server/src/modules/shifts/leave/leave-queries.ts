import { dateIn, toIso, type DateRange } from '@allone/domain/calendar';
import { leaveCost, type LeaveRequest, type LeaveStatus } from '@allone/domain/shifts';
import { memoize, uniq } from 'es-toolkit';
import type { InferResult } from 'kysely';
import { peopleByIds } from '#modules/staff/index';
import type { Db } from '#platform/database/index';
import { notFound } from '#platform/errors';
import type { Reading, Scope } from '#platform/features/index';
import { arrangeableAmong } from '../authority';
import { datesSpanning } from '../places/commitments';
import { schedulesOf } from '../schedule/schedules';

export const STANDING: LeaveStatus[] = ['pending', 'approved'];

export const selectLeave = (db: Db) =>
  db
    .selectFrom('leaveRequests')
    .select(['leaveRequests.id', 'leaveRequests.status', 'leaveRequests.createdAt', 'userId'])
    .select(['type', 'fromDate as from', 'toDate as to', 'part', 'reason', 'shifts'])
    .select(['decidedBy', 'decisionNote', 'selfApproved']);

export type LeaveRow = InferResult<ReturnType<typeof selectLeave>>[number];

export async function requireLeave(db: Db, id: string): Promise<LeaveRow> {
  const leave = await selectLeave(db).where('id', '=', id).executeTakeFirst();
  if (!leave) throw notFound('Leave');
  return leave;
}

/** The shifts that leave on these dates would cover. */
export async function shiftsDuring(scope: Scope, userId: string, { from, to }: DateRange) {
  const schedules = await schedulesOf(scope, [userId], { from, to });
  return schedules.daysOf(userId).flatMap(({ rostered }) => rostered);
}

/** The stored copy knows nothing of a later holiday, nor of a place given while it was pending. */
export async function withCurrentShifts(scope: Scope, rows: LeaveRow[]): Promise<LeaveRow[]> {
  const standing = rows.filter(({ status }) => STANDING.includes(status));
  if (standing.length === 0) return rows;
  const userIds = uniq(standing.map(({ userId }) => userId));
  const span = datesSpanning(standing.flatMap(({ from, to }) => [{ date: from }, { date: to }]));
  const schedules = await schedulesOf(scope, userIds, span);
  const shiftsOf = memoize((id: string) =>
    schedules.daysOf(id).flatMap(({ rostered }) => rostered),
  );

  return rows.map((row) => {
    if (!STANDING.includes(row.status)) return row;
    const shifts = shiftsOf(row.userId).filter(({ date }) => row.from <= date && date <= row.to);
    return { ...row, shifts };
  });
}

/** People withdraw their own leave until it begins, and whoever decides for them at any time. */
export function mayWithdraw({ actor, company, now }: Reading, leave: LeaveRow, decides: boolean) {
  if (!STANDING.includes(leave.status)) return false;
  if (leave.status === 'pending') return leave.userId === actor.id;
  return decides || (leave.userId === actor.id && dateIn(company.zone, now) < leave.from);
}

export async function presentLeave(context: Reading, rows: LeaveRow[]): Promise<LeaveRequest[]> {
  const people = await peopleByIds(
    context.db,
    rows.flatMap((row) => [row.userId, row.decidedBy]),
  );
  const arrangeable = await arrangeableAmong(
    context,
    rows.map(({ userId }) => userId),
  );

  return (await withCurrentShifts(context, rows)).map((row) => {
    const decides = arrangeable.has(row.userId);
    const seesWhy = decides || row.userId === context.actor.id;
    return {
      id: row.id,
      person: people.get(row.userId)!,
      from: row.from,
      to: row.to,
      part: row.part,
      status: row.status,
      days: leaveCost(row.part, row.shifts),
      type: seesWhy ? row.type : null,
      reason: seesWhy ? row.reason : null,
      decisionNote: seesWhy ? row.decisionNote : null,
      decidedBy: people.get(row.decidedBy ?? '') ?? null,
      selfApproved: row.selfApproved,
      createdAt: toIso(row.createdAt),
      canWithdraw: mayWithdraw(context, row, decides),
    };
  });
}

export async function getLeave(context: Reading, id: string) {
  const [leave] = await presentLeave(context, [await requireLeave(context.db, id)]);
  return leave!;
}
