import type { AttendanceRequest } from '@allone/domain/attendance';
import { toIso } from '@allone/domain/calendar';
import { compact } from 'es-toolkit';
import { mayDecideFor, peopleByIds } from '#modules/staff/index';
import type { Db, Row } from '#platform/database/index';
import { notFound } from '#platform/errors';
import type { Reading } from '#platform/features/index';

export type RequestRow = Omit<Row<'attendanceRequests'>, 'companyId'>;

export const selectRequests = (db: Db) =>
  db.selectFrom('attendanceRequests').selectAll('attendanceRequests');

export async function requireRequest(db: Db, id: string): Promise<RequestRow> {
  const request = await selectRequests(db).where('id', '=', id).executeTakeFirst();
  if (!request) throw notFound('Request');
  return request;
}

/** Who asks: for an entry by hand that is whoever entered it, so that somebody else decides. */
export const askerOf = ({ requestedBy, userId }: RequestRow) => requestedBy ?? userId;

async function mayDecide({ db, actor }: Reading, request: RequestRow) {
  return (
    (await mayDecideFor(db, actor, askerOf(request))) &&
    (await mayDecideFor(db, actor, request.userId))
  );
}

export async function presentRequests(context: Reading, requests: RequestRow[]) {
  const presented: AttendanceRequest[] = [];
  for (const request of requests) presented.push(await presentRequest(context, request));
  return presented;
}

export async function presentRequest(
  context: Reading,
  request: RequestRow,
): Promise<AttendanceRequest> {
  const { id, kind, status, date, recordId, minutes, reason, unverified, note } = request;
  const people = await peopleByIds(context.db, [request.requestedBy, request.decidedBy]);
  const waits = status === 'pending';
  return {
    ...{ id, kind, status, date, recordId, minutes, reason, unverified, note },
    checkInAt: toIso(request.checkInAt),
    checkOutAt: toIso(request.checkOutAt),
    previousInAt: toIso(request.previousInAt),
    previousOutAt: toIso(request.previousOutAt),
    requestedBy: people.get(request.requestedBy ?? '') ?? null,
    createdAt: toIso(request.createdAt),
    decidedBy: people.get(request.decidedBy ?? '') ?? null,
    decidedAt: toIso(request.decidedAt),
    selfApproved: status === 'approved' && request.decidedBy === request.userId,
    actions: compact([
      waits && request.requestedBy === context.actor.id && 'withdraw',
      waits && (await mayDecide(context, request)) && 'decide',
    ]),
  };
}
