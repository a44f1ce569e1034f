import {
  isOpenAt,
  planRecord,
  knownShifts,
  problemWithTimes,
  replanRecord,
  type RecordFlag,
} from '@allone/domain/attendance';
import { dateIn, type Instant } from '@allone/domain/calendar';
import { withNeighbours } from '@allone/domain/shifts';
import { union } from 'es-toolkit';
import { invalid, notFound } from '#platform/errors';
import type { Scope } from '#platform/features/index';
import { newId } from '#platform/ids';
import { timelineOf, type Timeline } from '../days/read-days';
import { findMarkedOpen, selectFullRecords, type FullRecord } from '../days/records';
import type { RequestRow } from './request-queries';

export type Correction = Pick<
  RequestRow,
  'userId' | 'recordId' | 'checkInAt' | 'checkOutAt' | 'unverified'
>;

export interface Draft {
  /** Undefined when the correction adds a record. */
  before: FullRecord | undefined;
  after: FullRecord;
}

/**
 * The record as a correction would leave it, or the refusal. It is worked out when the correction
 * is asked for and again when it is approved, since the day may have changed in between.
 */
export async function draftCorrection(scope: Scope, correction: Correction): Promise<Draft> {
  const { db, company, now } = scope;
  const { userId, recordId } = correction;
  const named = recordId === null ? undefined : await requireRecord(scope, userId, recordId);
  const checkInAt = correction.checkInAt ?? named?.checkInAt;
  if (checkInAt === undefined) throw invalid('checkInAt', 'Say when the work began');

  const date = dateIn(company.zone, checkInAt);
  const timeline = await timelineOf(scope, userId, withNeighbours({ from: date, to: date }));
  const before = named ?? laterCheckInOf(scope, timeline, correction, checkInAt);
  const checkOutAt = correction.checkOutAt ?? before?.checkOutAt ?? null;
  if (before?.checkInAt === checkInAt && before.checkOutAt === checkOutAt) {
    throw invalid('checkInAt', 'These are the times that the record has. Change one of them');
  }
  const others = timeline.records.filter(({ id }) => id !== before?.id);
  const isOpen = before !== undefined && isOpenAt(before, now);
  const problem = problemWithTimes({ checkInAt, checkOutAt, isOpen }, others, now);
  if (problem) throw invalid(problem.field, problem.message);

  const marks: RecordFlag[] = before ? ['corrected'] : [];
  if (correction.unverified) marks.push('unverified');
  const base = before ?? newRecord(scope, timeline, checkInAt);
  const timed = { ...base, checkInAt, checkOutAt, flags: union(base.flags, marks) };
  const plan = replanRecord(company.zone, timeline, timed, now);
  if (checkOutAt !== null) return { before, after: { ...timed, ...plan, isOpen: false } };

  if (before) {
    const closed = !isOpen && { isOpen: false, closesAt: before.closesAt };
    return { before, after: { ...timed, ...plan, ...closed } };
  }
  // A check-in alone starts a record that can still be checked out of, while its day lasts.
  const isFollowed = others.some((other) => other.checkInAt > checkInAt);
  if (isFollowed || now >= plan.closesAt || (await findMarkedOpen(db, userId))) {
    throw invalid('checkOutAt', 'Say when the work ended');
  }
  return { before, after: { ...timed, ...plan, isOpen: true } };
}

async function requireRecord({ db }: Scope, userId: string, id: string) {
  const record = await selectFullRecords(db)
    .where('records.id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!record) throw notFound('Record');
  return record;
}

/** Somebody who had no signal, and checked in once it came back, means to correct that check-in. */
function laterCheckInOf(
  { company, now }: Scope,
  timeline: Timeline<FullRecord>,
  { checkOutAt }: Correction,
  checkInAt: Instant,
) {
  if (checkOutAt !== null) return undefined;
  const { shifts, closesAt } = planRecord(company.zone, knownShifts(timeline, now), checkInAt);
  const until = shifts.at(-1)?.endsAt ?? closesAt;
  return timeline.records.find(
    (record) => record.checkInAt >= checkInAt && record.checkInAt < until,
  );
}

function newRecord(
  { company, now }: Scope,
  timeline: Timeline<FullRecord>,
  checkInAt: Instant,
): FullRecord {
  const plan = planRecord(company.zone, knownShifts(timeline, now), checkInAt);
  return {
    ...plan,
    id: newId(),
    userId: timeline.userId,
    checkInAt,
    checkOutAt: null,
    isOpen: false,
    siteId: plan.shifts[0]?.siteId ?? null,
    siteName: null,
    method: 'manual',
    flags: [],
    review: null,
    checkIn: null,
    checkOut: null,
  };
}
