import { closeRequests, openRequest, requireDecider } from '#modules/approvals/index';
import { notify } from '#modules/notifications/index';
import { approversOf, mayDecideFor, requireActiveUser } from '#modules/staff/index';
import { lockRows } from '#platform/database/index';
import { conflict, forbidden } from '#platform/errors';
import type { Input, Writing } from '#platform/features/index';
import { newId } from '#platform/ids';
import { rangeLabel } from '../labels';
import { announceSchedules, markShiftsStale } from '../schedule/changes';
import { auditLeave, decideLeave } from './decide-leave';
import {
  getLeave,
  mayWithdraw,
  requireLeave,
  selectLeave,
  shiftsDuring,
  STANDING,
} from './leave-queries';

export async function requestLeave(
  change: Writing,
  { body }: Pick<Input<'POST /shifts/leave'>, 'body'>,
) {
  const { db, actor, now } = change;
  const { id = newId(), type, from, to, part } = body;
  const userId = body.userId ?? actor.id;
  const isOwn = userId === actor.id;
  if (!isOwn) await requireDecider(change, (await requireActiveUser(db, userId)).id);

  await lockRows(db, 'users', [userId]);
  const other = await selectLeave(db)
    .where('userId', '=', userId)
    .where('toDate', '>=', from)
    .where('fromDate', '<=', to)
    .where('status', 'in', STANDING)
    .$if(part !== 'whole', (all) => all.where('part', 'in', [part, 'whole']))
    .executeTakeFirst();
  if (other)
    throw conflict('leave_overlap', `There is already leave on ${rangeLabel(other)}`, 'from');

  await db
    .insertInto('leaveRequests')
    .values({
      id,
      userId,
      type,
      fromDate: from,
      toDate: to,
      part,
      reason: body.reason || null,
      status: 'pending',
      shifts: JSON.stringify(await shiftsDuring(change, userId, body)),
      createdAt: now,
    })
    .execute();
  if (isOwn) await openRequest(change, { id, kind: 'leave', userId });
  else await decideLeave(change, id, { approved: true, note: null, selfApproved: false });
  markShiftsStale(change, [userId]);
  return getLeave(change, id);
}

/** A pattern's shifts come back. Places that the leave freed do not, as others may have them. */
export async function withdrawLeave(change: Writing, id: string) {
  const { db, actor } = change;
  const { userId } = await requireLeave(db, id);
  const decides = await mayDecideFor(db, actor, userId);
  if (!decides && userId !== actor.id) throw forbidden('Not in your team');
  await lockRows(db, 'users', [userId]);
  const leave = await requireLeave(db, id);
  if (!STANDING.includes(leave.status)) {
    throw conflict('already_decided', `This leave was already ${leave.status}`);
  }
  if (!mayWithdraw(change, leave, decides)) {
    if (leave.status === 'pending') throw forbidden('Reject it in Approvals instead');
    throw conflict('leave_begun', 'This leave has begun. Ask your manager');
  }

  await db.updateTable('leaveRequests').set({ status: 'withdrawn' }).where('id', '=', id).execute();
  await closeRequests(change, [id]);
  if (leave.status === 'approved') {
    const told = [userId, ...(await approversOf(db, userId))];
    await notify(change, told, { kind: 'shifts.leaveWithdrawn', subjectId: id });
    await auditLeave(change, 'withdrawn', leave);
    await announceSchedules(change, [userId], leave);
  }
  markShiftsStale(change, [userId]);
  return getLeave(change, id);
}
