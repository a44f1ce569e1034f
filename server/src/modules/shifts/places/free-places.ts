import type { DateRange, Instant } from '@allone/domain/calendar';
import type { Change } from '#platform/features/index';
import { LIVE, selectRegistrations } from './registration-queries';
import { releasePlaces } from './release';

type Period = DateRange & { startingAfter?: Instant };

export function placesOf({ db }: Pick<Change, 'db'>, userIds: string[], period: Period) {
  const { from, to, startingAfter = Number.MIN_SAFE_INTEGER } = period;
  return selectRegistrations(db)
    .innerJoin('shiftSlots', 'shiftSlots.id', 'shiftRegistrations.slotId')
    .select(['name', 'shiftSlots.date'])
    .where('userId', 'in', userIds)
    .where((eb) => eb.between('shiftRegistrations.date', from, to))
    .where('status', 'in', LIVE)
    .where((eb) => eb.or([eb('startsAt', '>', startingAfter), eb('status', '=', 'pending')]))
    .orderBy('startsAt')
    .execute();
}

/** Gives up the people's registrations in a period, and the shifts that they took over. */
export async function freePlacesOf(
  change: Change,
  userIds: string[],
  period: Period,
  reason: string,
) {
  const { db, actorId } = change;
  const { from, to, startingAfter = -Infinity } = period;
  const places = await placesOf(change, userIds, period);
  await releasePlaces(change, places, { status: 'cancelled', decidedBy: actorId, reason });

  const standIns = await db
    .selectFrom('patternExceptions')
    .select(['id', 'shift'])
    .where('userId', 'in', userIds)
    .where((eb) => eb.between('date', from, to))
    .where('kind', '=', 'added')
    .execute();
  const ids = standIns.filter(({ shift }) => shift.startsAt > startingAfter).map(({ id }) => id);
  if (ids.length === 0) return;
  await db
    .updateTable('patternExceptions')
    .set({ kind: 'dropped', reason })
    .where('id', 'in', ids)
    .execute();
}
