import type { LockedPeriod } from '@allone/domain/attendance';
import { dateIn, toIso } from '@allone/domain/calendar';
import { peopleByIds } from '#modules/staff/index';
import { audit } from '#platform/audit';
import { lockRows, wholeList, type Db } from '#platform/database/index';
import { conflict, invalid, notFound } from '#platform/errors';
import type { Change, Input, Reading, Staging, Writing } from '#platform/features/index';
import { newId } from '#platform/ids';
import { locksIn, type Lock } from './locks';
import { storeFigures } from './store-figures';
import { countUnresolved } from './unresolved';

const selectPeriods = (db: Db) =>
  db
    .selectFrom('timesheetPeriods')
    .select(['id', 'fromDate as from', 'toDate as to', 'isStored', 'lockedBy', 'lockedAt'])
    .select(['reopenedBy', 'reopenedAt', 'reopenReason']);

export async function requirePeriod(db: Db, id: string) {
  const period = await selectPeriods(db).where('id', '=', id).executeTakeFirst();
  if (!period) throw notFound('Period');
  return period;
}

type PeriodRow = Awaited<ReturnType<typeof requirePeriod>>;

async function presenterFor(db: Db, periods: PeriodRow[]) {
  const people = await peopleByIds(
    db,
    periods.flatMap((row) => [row.lockedBy, row.reopenedBy]),
  );
  return ({
    id,
    from,
    to,
    lockedBy,
    lockedAt,
    reopenedBy,
    reopenedAt,
    reopenReason,
  }: PeriodRow): LockedPeriod => ({
    id,
    from,
    to,
    lockedBy: people.get(lockedBy)!,
    lockedAt: toIso(lockedAt),
    reopened:
      reopenedBy === null || reopenedAt === null
        ? null
        : { by: people.get(reopenedBy)!, at: toIso(reopenedAt), reason: reopenReason ?? '' },
  });
}

async function getPeriod(db: Db, id: string) {
  const period = await requirePeriod(db, id);
  return (await presenterFor(db, [period]))(period);
}

export async function listPeriods({ db }: Reading) {
  const periods = await selectPeriods(db)
    .orderBy('fromDate', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return wholeList(periods.map(await presenterFor(db, periods)));
}

export async function lockPeriod(
  context: Staging,
  { body }: Pick<Input<'POST /attendance/periods'>, 'body'>,
) {
  const { from, to, despiteUnresolved } = body;
  if (to >= dateIn(context.company.zone, context.now)) {
    throw invalid('to', 'A period can be locked once its last day is over');
  }

  const lock = await context.writeOnce(async (change): Promise<Lock> => {
    const { db, actor, company, now } = change;
    await lockRows(db, 'companies', [company.id]);
    const [other] = await locksIn(db, body);
    if (other) throw conflict('already_locked', `${other.from} to ${other.to} is already locked`);
    if (!despiteUnresolved && (await countUnresolved(change, body)) > 0) {
      throw conflict('unresolved', 'Some days are unresolved. Settle them, or lock all the same');
    }

    const id = newId();
    await db
      .insertInto('timesheetPeriods')
      .values({
        id,
        fromDate: from,
        toDate: to,
        isStored: false,
        lockedBy: actor.id,
        lockedAt: now,
      })
      .execute();
    await announce(change, 'timesheet.locked', { id, from, to, isStored: false });
    return { id, from, to, isStored: false };
  });
  await storeFigures(context, lock);
  return getPeriod(context.db, lock.id);
}

export async function reopenPeriod(
  change: Writing,
  { params, body }: Input<'POST /attendance/periods/:id/reopen'>,
) {
  const { db, actor, company, now } = change;
  await lockRows(db, 'companies', [company.id]);
  const period = await requirePeriod(db, params.id);
  if (period.reopenedAt !== null) throw conflict('not_locked', 'This period is already reopened');
  await dropAdjustmentsOf(db, period);

  await db
    .updateTable('timesheetPeriods')
    .set({ reopenedBy: actor.id, reopenedAt: now, reopenReason: body.reason })
    .where('id', '=', period.id)
    .execute();
  await announce(change, 'timesheet.reopened', period, { reason: body.reason });
  return getPeriod(db, period.id);
}

/** A reopened period shows its changes itself, so they must not be paid in a later one as well. */
async function dropAdjustmentsOf(db: Db, { from, to }: Lock) {
  const dropped = await db
    .deleteFrom('timesheetAdjustments')
    .where((row) => row.between('date', from, to))
    .returning('bookedOn')
    .execute();
  for (const date of new Set(dropped.map(({ bookedOn }) => bookedOn))) {
    const [later] = await locksIn(db, { from: date, to: date });
    if (!later) continue;
    const message = `${later.from} to ${later.to} holds adjustments of this period. Reopen it first`;
    throw conflict('adjustments_locked', message);
  }
}

async function announce(
  change: Change,
  action: `timesheet.${string}`,
  lock: Lock,
  after?: { reason: string },
) {
  await audit(change, {
    action,
    subject: { id: lock.id, name: `${lock.from} to ${lock.to}` },
    after,
  });
  change.markStale('leadTeam', '/attendance/periods', '/attendance/timesheet');
}
