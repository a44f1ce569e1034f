import { busyObstacle, fullObstacle, type Obstacle } from '@allone/domain/shifts';
import { groupBy, keyBy, uniq } from 'es-toolkit';
import { closeRequests } from '#modules/approvals/index';
import { lockRows, perStatement, type Db } from '#platform/database/index';
import { notFound } from '#platform/errors';
import type { Writing } from '#platform/features/index';
import { newId } from '#platform/ids';
import { refuseOn } from '../obstacles';
import { announceSchedules, markSlotsStale } from '../schedule/changes';
import { publishedSlots, slotShift, type SlotRow } from '../slots/slot-queries';
import { commitmentsOf, datesSpanning, holdsPlace } from './commitments';

export interface Wish {
  userId: string;
  slotId: string;
}

export interface Seated extends Wish {
  registrationId: string;
  slot: SlotRow;
  fullName: string;
}

/**
 * The one way to an approved place, for approvals, assignments and cover alike. Wishes are tried in
 * order, and those for a place that the person already holds are passed over.
 */
export async function seatPeople(change: Writing, wishes: Wish[], decidedBy = change.actor.id) {
  const { db } = change;
  const seated: Seated[] = [];
  const refused: (Omit<Seated, 'registrationId'> & { obstacle: Obstacle })[] = [];
  if (wishes.length === 0) return { seated, refused };

  const userIds = uniq(wishes.map(({ userId }) => userId));
  const slotIds = uniq(wishes.map(({ slotId }) => slotId));
  await lockRows(db, 'users', userIds);
  await lockRows(db, 'shiftSlots', slotIds);
  const found = await publishedSlots(db).where('shiftSlots.id', 'in', slotIds).execute();
  if (found.length < slotIds.length) throw notFound('Shift');
  const slots = keyBy(found, ({ id }) => id);
  const people = await commitmentsOf(change, userIds, datesSpanning(found));

  const wasPending = new Set<string>();
  for (const wish of wishes) {
    const [slot, person] = [slots[wish.slotId]!, people.get(wish.userId)];
    if (!person) throw notFound('Person');
    if (holdsPlace(person, slot.id)) continue;

    const outcome = { ...wish, slot, fullName: person.fullName };
    const obstacle = fullObstacle(slot) ?? busyObstacle(slotShift(slot), person);
    if (obstacle) {
      refused.push({ ...outcome, obstacle });
      continue;
    }
    const registrationId = person.pending.get(slot.id) ?? newId();
    if (person.pending.delete(slot.id)) wasPending.add(registrationId);
    person.shifts.push(slotShift(slot));
    slot.approvedCount += 1;
    seated.push({ ...outcome, registrationId });
  }

  if (seated.length > 0) await savePlaces(change, seated, wasPending, decidedBy);
  return { seated, refused };
}

async function savePlaces(
  change: Writing,
  seated: Seated[],
  wasPending: Set<string>,
  decidedBy: string,
) {
  const { db, now } = change;
  const rows = seated.map(({ registrationId, slotId, userId, slot }) => ({
    id: registrationId,
    slotId,
    userId,
    date: slot.date,
    status: 'approved' as const,
    decidedBy,
    selfApproved: userId === decidedBy,
    createdAt: now,
  }));
  for (const some of perStatement(rows)) {
    await db
      .insertInto('shiftRegistrations')
      .values(some)
      .onConflict((existing) =>
        existing.columns(['companyId', 'id']).doUpdateSet(({ ref }) => ({
          status: 'approved',
          decidedBy,
          selfApproved: ref('excluded.selfApproved'),
        })),
      )
      .execute();
  }
  await countPlaces(db, seated, +1);
  await closeRequests(change, [...wasPending]);
  await announceSchedules(change, uniq(rows.map(({ userId }) => userId)), datesSpanning(rows));
  await markSlotsStale(change, uniq(rows.map(({ slotId }) => slotId)));
}

/** Moves each slot's count by its number of places. The table refuses a count above capacity. */
export async function countPlaces(db: Db, places: { slotId: string }[], direction: 1 | -1) {
  const bySlot = Object.entries(groupBy(places, ({ slotId }) => slotId));
  for (const alike of Object.values(groupBy(bySlot, ([, own]) => own.length))) {
    const step = direction * alike[0]![1].length;
    await db
      .updateTable('shiftSlots')
      .set((eb) => ({ approvedCount: eb('approvedCount', '+', step) }))
      .where(
        'id',
        'in',
        alike.map(([slotId]) => slotId),
      )
      .execute();
  }
}

/** Seats one person or refuses the whole change. */
export async function seatPerson(change: Writing, wish: Wish, decidedBy?: string): Promise<Seated> {
  const { seated, refused } = await seatPeople(change, [wish], decidedBy);
  const already = { code: 'already_registered', message: 'Already on this shift' };
  if (!seated[0]) refuseOn(refused[0]?.obstacle ?? already);
  return seated[0]!;
}
