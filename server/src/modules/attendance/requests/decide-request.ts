import { compact, uniq } from 'es-toolkit';
import { requireDecider, type Decision } from '#modules/approvals/index';
import { notify } from '#modules/notifications/index';
import { requireUser } from '#modules/staff/index';
import { audit } from '#platform/audit';
import { lockRows } from '#platform/database/index';
import { conflict, Refusal } from '#platform/errors';
import type { Change, Writing } from '#platform/features/index';
import { datesOf, insertRecord, updateRecord } from '../days/records';
import { readAndSettle } from '../days/settle';
import { draftCorrection } from './draft-correction';
import { askerOf, requireRequest, type RequestRow } from './request-queries';

type Verdict = Pick<Decision, 'approved'> & Partial<Pick<Decision, 'note'>>;

/** Takes the person's lock, and reads the request as it is under it. */
export async function lockRequest({ db }: Change, id: string) {
  await lockRows(db, 'users', [(await requireRequest(db, id)).userId]);
  return requireRequest(db, id);
}

/** For the inbox, which has checked that the actor decides for whoever asked. */
export async function decideRequest(change: Writing, id: string, verdict: Verdict) {
  const request = await lockRequest(change, id);
  await requireDecider(change, request.userId);
  await applyDecision(change, request, verdict);
}

/** The caller holds the person's lock, and has checked who decides. */
export async function applyDecision(change: Writing, request: RequestRow, decision: Verdict) {
  const { db, actor, now } = change;
  const { id, userId, kind } = request;
  const changesTimes = decision.approved && kind !== 'extra_time';
  const { touched = [], ...outcome } = changesTimes ? await applyTimes(change, request) : {};
  const decided = {
    ...outcome,
    status: decision.approved ? ('approved' as const) : ('rejected' as const),
    decidedBy: actor.id,
    decidedAt: now,
    note: decision.note || null,
  };
  await db.updateTable('attendanceRequests').set(decided).where('id', '=', id).execute();
  await readAndSettle(change, [userId], datesOf({ date: request.date, shifts: [] }, ...touched));

  await audit(change, {
    action: `${kind}.${decided.status}`,
    subject: { id, name: (await requireUser(db, userId)).fullName },
    after: { date: request.date, ...(kind === 'extra_time' && { minutes: request.minutes }) },
  });
  const told = uniq([userId, askerOf(request)]);
  await notify(change, told, { kind: `attendance.${kind}_${decided.status}`, subjectId: id });
  change.markStale(told, '/attendance');
  return { ...request, ...decided };
}

async function applyTimes(change: Writing, request: RequestRow) {
  const { before, after } = await draftCorrection(change, request).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    throw conflict('day_changed', `The day has changed since this was asked. ${reasonOf(error)}`);
  });
  await (before ? updateRecord : insertRecord)(change, after);
  return {
    touched: compact([before, after]),
    recordId: after.id,
    date: after.date,
    previousInAt: before?.checkInAt ?? null,
    previousOutAt: before?.checkOutAt ?? null,
  };
}

/** A refusal in words alone, where there is no field to show it beside. */
export function reasonOf({ fields = {}, message }: Refusal) {
  return Object.values(fields)[0] ?? message;
}
