import { can } from '@allone/domain/permissions';
import { closeRequests, openRequest } from '#modules/approvals/index';
import { withdrawNotifications } from '#modules/notifications/index';
import { mayDecideFor, requireUser } from '#modules/staff/index';
import { lockRows } from '#platform/database/index';
import { conflict, forbidden, notFound } from '#platform/errors';
import type { Input, Writing } from '#platform/features/index';
import { newId } from '#platform/ids';
import { announceDays } from '../days/settle';
import { applyDecision, lockRequest } from './decide-request';
import { draftCorrection } from './draft-correction';
import { presentRequest, selectRequests, type RequestRow } from './request-queries';

type Asked = Input<'POST /attendance/corrections'>['body'];

export async function requestCorrection(change: Writing, { body }: { body: Asked }) {
  const { db, actor } = change;
  const userId = body.userId ?? actor.id;
  const isOwn = userId === actor.id;
  await requireUser(db, userId);
  if (!isOwn && !(await mayDecideFor(db, actor, userId))) {
    throw forbidden('You can enter attendance for your own team only');
  }

  await lockRows(db, 'users', [userId]);
  const request = await fileCorrection(change, userId, body);
  // There is nobody above HR to ask.
  if (!isOwn && can(actor, 'administer')) {
    return presentRequest(change, await applyDecision(change, request, { approved: true }));
  }

  await refuseSecondRequest(change, request);
  await openRequest(change, { id: request.id, kind: request.kind, userId: actor.id });
  announceRequest(change, request);
  return presentRequest(change, request);
}

/** Stores a correction that waits. The caller holds the person's lock. */
export async function fileCorrection(change: Writing, userId: string, asked: Asked) {
  const { recordId = null, checkInAt = null, checkOutAt = null, unverified = false } = asked;
  const correction = { userId, recordId, checkInAt, checkOutAt, unverified };
  const { before, after } = await draftCorrection(change, correction);
  const request: RequestRow = {
    ...correction,
    id: asked.id ?? newId(),
    kind: before || userId === change.actor.id ? 'correction' : 'manual_entry',
    status: 'pending',
    date: after.date,
    recordId: before?.id ?? null,
    previousInAt: before?.checkInAt ?? null,
    previousOutAt: before?.checkOutAt ?? null,
    minutes: null,
    reason: asked.reason,
    requestedBy: change.actor.id,
    createdAt: change.now,
    decidedBy: null,
    decidedAt: null,
    note: null,
  };
  await change.db.insertInto('attendanceRequests').values(request).execute();
  return request;
}

/** Two requests for one punch would overwrite each other, whichever is approved last. */
async function refuseSecondRequest({ db }: Writing, request: RequestRow) {
  const waiting = await selectRequests(db)
    .where('userId', '=', request.userId)
    .where('date', '=', request.date)
    .where('status', '=', 'pending')
    .where('id', '!=', request.id)
    .execute();
  const clashes = (other: RequestRow) =>
    request.recordId === null
      ? other.checkInAt === request.checkInAt
      : other.recordId === request.recordId &&
        (['checkInAt', 'checkOutAt'] as const).some(
          (end) => other[end] !== null && request[end] !== null,
        );
  if (waiting.some(clashes)) {
    throw conflict(
      'already_requested',
      'A correction of this time is already waiting. Withdraw it first',
    );
  }
}

export async function withdrawCorrection(change: Writing, { params }: { params: { id: string } }) {
  const request = await lockRequest(change, params.id);
  if (request.requestedBy !== change.actor.id) throw notFound('Request');
  if ((await closeRequests(change, [request.id])) === 0) {
    throw conflict('already_decided', `This request is already ${request.status}`);
  }
  const withdrawn = { status: 'withdrawn', decidedAt: change.now } as const;
  await change.db
    .updateTable('attendanceRequests')
    .set(withdrawn)
    .where('id', '=', request.id)
    .execute();

  await withdrawNotifications(change, request.id);
  announceRequest(change, request);
  return presentRequest(change, { ...request, ...withdrawn });
}

function announceRequest(change: Writing, { userId, date }: RequestRow) {
  announceDays(change, { userIds: [userId], range: { from: date, to: date } });
}
