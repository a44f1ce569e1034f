import { toIso } from '@allone/domain/calendar';
import type { DashboardFilter, WaitingRequest } from '@allone/domain/dashboard';
import { ANY_ADMIN, requestKinds } from '#modules/approvals/index';
import { countExceptions } from '#modules/attendance/index';
import { presentPerson } from '#modules/staff/index';
import { fetchPage, type PageRequest } from '#platform/database/index';
import type { View } from './view';

const selectForHr = ({ db }: View) =>
  db.selectFrom('approvalRequests as request').where('request.approver', '=', ANY_ADMIN);

/** Kept for the day only, since a forgotten check-out becomes an exception at midnight. */
export function waitingFigures(view: View) {
  return view.kept.get('waiting', view.today, view.now, async () => {
    const { requests } = await selectForHr(view)
      .select(({ fn }) => fn.countAll<number>().as('requests'))
      .executeTakeFirstOrThrow();
    return { value: { requests, exceptions: await countExceptions(view) } };
  });
}

export async function listRequests(view: View, page: DashboardFilter & PageRequest) {
  const waiting = selectForHr(view)
    .innerJoin('users', 'users.id', 'request.userId')
    .select(['request.id as requestId', 'request.kind', 'request.createdAt'])
    .select(['users.id', 'users.fullName', 'users.avatarKey', 'users.status']);
  const { rows, nextCursor } = await fetchPage(waiting, page, {
    by: [
      ['request.createdAt', 'number'],
      ['request.id', 'string'],
    ],
    keyOf: (row) => [row.createdAt, row.requestId],
  });

  const kinds = requestKinds.providers(view);
  const items = rows.map((row): WaitingRequest => ({
    id: row.requestId,
    kindLabel: kinds.find(({ kind }) => kind === row.kind)?.label ?? row.kind,
    person: presentPerson(row),
    createdAt: toIso(row.createdAt),
  }));
  return { items, nextCursor };
}
