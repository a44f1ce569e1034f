import { MINUTE } from '@allone/domain/calendar';
import { lockRows } from '#platform/database/index';
import type { Unattended } from '#platform/features/index';
import { peopleOf } from '../history/people-of';
import { liveLines, toStored } from './lines';
import type { Lock } from './locks';
import { inShortSteps } from './read-timesheet';

/** Stores a locked period's figures, a few people to a transaction. A repeat changes nothing. */
export async function storeFigures({ db, write }: Unattended, { id: periodId, from, to }: Lock) {
  const range = { from, to };
  for await (const people of inShortSteps(peopleOf(db, range), range)) {
    const userIds = people.map(({ id }) => id);
    await write(async (change) => {
      await lockRows(change.db, 'users', userIds);
      const linesOf = await liveLines(change, userIds, range);
      const rows = people.map(({ id: userId, departmentId, department }) => {
        const lines = JSON.stringify(linesOf(userId).map(toStored));
        return { periodId, userId, departmentId, department, lines };
      });
      await change.db
        .insertInto('timesheetLines')
        .values(rows)
        .onConflict((stored) => stored.doNothing())
        .execute();
    });
  }
  await write((change) =>
    change.db
      .updateTable('timesheetPeriods')
      .set({ isStored: true })
      .where('id', '=', periodId)
      .execute(),
  );
}

/** A server that stopped in the middle of a lock left some people's figures unstored. */
export async function finishLocks(context: Unattended) {
  const unfinished = await context.db
    .selectFrom('timesheetPeriods')
    .select(['id', 'fromDate as from', 'toDate as to', 'isStored'])
    .where('isStored', '=', false)
    .where('reopenedAt', 'is', null)
    .where('lockedAt', '<', context.now - MINUTE)
    .execute();
  for (const lock of unfinished) await storeFigures(context, lock);
}
