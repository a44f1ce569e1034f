import { datesIn, rangeOfMonth, type DateRange } from '@allone/domain/calendar';
import { can } from '@allone/domain/permissions';
import { leaveCost } from '@allone/domain/shifts';
import { requireDecider } from '#modules/approvals/index';
import { membersOf, requireUser, teamOf } from '#modules/staff/index';
import { fetchPage, wholeList } from '#platform/database/index';
import type { Input, Reading } from '#platform/features/index';
import { presentLeave, selectLeave, shiftsDuring, STANDING } from './leave-queries';

export async function listOwnLeave(context: Reading, { query }: Input<'GET /shifts/leave'>) {
  const own = selectLeave(context.db).where('userId', '=', context.actor.id);
  const { rows, nextCursor } = await fetchPage(own, query, {
    by: [
      ['toDate', 'string'],
      ['id', 'string'],
    ],
    direction: 'desc',
    keyOf: (row) => [row.to, row.id],
  });
  return { items: await presentLeave(context, rows), nextCursor };
}

export async function previewCost(context: Reading, { query }: Input<'GET /shifts/leave/cost'>) {
  const { db, actor } = context;
  const userId = query.userId ?? actor.id;
  if (userId !== actor.id) await requireDecider(context, (await requireUser(db, userId)).id);
  return { days: leaveCost(query.part, await shiftsDuring(context, userId, query)) };
}

function teamLeave({ db, actor }: Reading, { from, to }: DateRange, departmentId?: string) {
  return selectLeave(db)
    .where('toDate', '>=', from)
    .where('fromDate', '<=', to)
    .where('leaveRequests.status', 'in', STANDING)
    .$if(departmentId !== undefined, (all) =>
      all.where('userId', 'in', membersOf(db, departmentId!)),
    )
    .$if(!can(actor, 'overseeCompany'), (all) => all.where('userId', 'in', teamOf(db, actor.id)));
}

export async function listTeamLeave(context: Reading, { query }: Input<'GET /shifts/leave/team'>) {
  const away = teamLeave(context, { from: query.date, to: query.date }, query.departmentId);
  const { rows, nextCursor } = await fetchPage(away, query, {
    by: [
      ['toDate', 'string'],
      ['leaveRequests.id', 'string'],
    ],
    keyOf: (row) => [row.to, row.id],
  });
  return { items: await presentLeave(context, rows), nextCursor };
}

export async function leaveCalendar(
  context: Reading,
  { query }: Input<'GET /shifts/leave/calendar'>,
) {
  const month = rangeOfMonth(query.month);
  const rows = await teamLeave(context, month, query.departmentId)
    .clearSelect()
    .select(['userId', 'fromDate', 'toDate', 'leaveRequests.status'])
    .execute();

  const days = datesIn(month).map((date) => {
    const away = rows.filter(({ fromDate, toDate }) => fromDate <= date && date <= toDate);
    const count = (status: string) =>
      new Set(away.filter((row) => row.status === status).map(({ userId }) => userId)).size;
    return { date, approved: count('approved'), pending: count('pending') };
  });
  return wholeList(days.filter(({ approved, pending }) => approved + pending > 0));
}
