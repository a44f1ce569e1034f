import { leaveCost, type LeavePart, type LeaveStatus, type LeaveType } from '@allone/domain/shifts';
import { uniq } from 'es-toolkit';
import type { Decision, RequestKind, RequestSummary } from '#modules/approvals/index';
import { notify } from '#modules/notifications/index';
import { approversOf, requireUser } from '#modules/staff/index';
import { audit } from '#platform/audit';
import type { Reading, Writing } from '#platform/features/index';
import { rangeLabel } from '../labels';
import { freePlacesOf } from '../places/free-places';
import { announceSchedules, markShiftsStale } from '../schedule/changes';
import {
  requireLeave,
  selectLeave,
  shiftsDuring,
  withCurrentShifts,
  type LeaveRow,
} from './leave-queries';

/** The audit log never tells the type or the reason. */
export async function auditLeave(change: Writing, status: LeaveStatus, leave: LeaveRow) {
  const { id, fullName } = await requireUser(change.db, leave.userId);
  const selfApproved = status === 'approved' && id === change.actor.id;
  const after = { dates: rangeLabel(leave), selfApproved };
  await audit(change, { action: `leave.${status}`, subject: { id, name: fullName }, after });
}

export async function decideLeave(
  change: Writing,
  id: string,
  { approved, note, selfApproved }: Decision,
) {
  const { db, actor } = change;
  const leave = await requireLeave(db, id);
  const { userId } = leave;
  const status = approved ? 'approved' : 'rejected';
  const shifts = JSON.stringify(await shiftsDuring(change, userId, leave));
  await db
    .updateTable('leaveRequests')
    .set({ status, shifts, decidedBy: actor.id, decisionNote: note, selfApproved })
    .where('id', '=', id)
    .execute();

  if (approved && leave.part === 'whole') await freePlacesOf(change, [userId], leave, 'On leave');
  if (approved) await announceSchedules(change, [userId], leave);
  else markShiftsStale(change, [userId]);
  const kind = approved ? 'shifts.leaveApproved' : 'shifts.leaveRejected';
  await notify(change, [userId], { kind, subjectId: id });
  if (approved) {
    const managers = await approversOf(db, userId);
    // Where HR is the approver, one admin's decision is no news to the others.
    if (!managers.includes(actor.id))
      await notify(change, managers, { kind: 'shifts.teamLeaveApproved', subjectId: id });
  }
  await auditLeave(change, status, leave);
}

const typeLabels: Record<LeaveType, string> = {
  paid: 'Paid leave',
  sick: 'Sick leave',
  unpaid: 'Unpaid leave',
  business_trip: 'Business trip',
  remote: 'Remote work',
};

const partLabels: Record<LeavePart, string> = {
  whole: '',
  morning: ', morning',
  afternoon: ', afternoon',
};

function summaryOf(leave: LeaveRow): RequestSummary {
  const days = leaveCost(leave.part, leave.shifts);
  const freed = leave.shifts.filter(({ source }) => source === 'slot' && leave.part === 'whole');
  const names = uniq(freed.map(({ name }) => name)).join(', ');
  return {
    title: typeLabels[leave.type] + partLabels[leave.part],
    from: leave.from,
    to: leave.to,
    detail: `${days} working ${days === 1 ? 'day' : 'days'}`,
    reason: leave.reason,
    warning: freed.length > 0 ? `Leaves a gap in ${names}` : null,
    path: `/shifts/leave/team?date=${leave.from}`,
  };
}

async function describe(context: Reading, ids: string[]) {
  const stored = await selectLeave(context.db).where('id', 'in', ids).execute();
  const rows = await withCurrentShifts(context, stored);
  return new Map(rows.map((leave) => [leave.id, summaryOf(leave)]));
}

export const leaveRequests: RequestKind = {
  kind: 'leave',
  label: 'Leave',
  describe,
  decide: decideLeave,
};
