import { addDays, weekOf } from '@allone/domain/calendar';
import { can } from '@allone/domain/permissions';
import {
  busyObstacle,
  heldOn,
  isRested,
  MAX_ASKED,
  overlaps,
  scheduledMinutes,
  shiftsBeside,
  shortRestMinutes,
  type FreePerson,
  type Shift,
} from '@allone/domain/shifts';
import { chunk, partition, sortBy, sumBy, uniq } from 'es-toolkit';
import { peopleByIds, teamOf } from '#modules/staff/index';
import type { Db } from '#platform/database/index';
import type { Reading, Scope } from '#platform/features/index';
import { commitmentsOf, holdsPlace } from '../places/commitments';
import { schedulesOf } from '../schedule/schedules';
import { slotShift, type SlotRow } from '../slots/slot-queries';

/** A large company is searched in batches, until enough rested people are found. */
const BATCH = 250;
/** Beyond this many, everyone's schedules are quicker to read than those of a list. */
const MOST_BY_ID = 2000;
const REGULAR_WITHIN_DAYS = 28;

/** Those who have a place on the slot's template around its date, and their departments. */
export function regularsOf(db: Db, slot: SlotRow) {
  const [from, to] = [
    addDays(slot.date, -REGULAR_WITHIN_DAYS),
    addDays(slot.date, REGULAR_WITHIN_DAYS),
  ];
  const slots = db
    .selectFrom('shiftSlots')
    .select('shiftSlots.id')
    .where('templateId', '=', slot.templateId)
    .where('removedAt', 'is', null)
    .where((eb) => eb.between('shiftSlots.date', from, to));
  const userIds = db
    .selectFrom('shiftRegistrations')
    .select('userId')
    .where('slotId', 'in', slots)
    .where('shiftRegistrations.status', '=', 'approved');
  return db.selectFrom('users').select(['id', 'departmentId']).where('id', 'in', userIds).execute();
}

/**
 * The first batch is often enough. If not, most people are at work then, which one read of that
 * date shows for far less than reading their weeks.
 */
async function* batchesOf(scope: Scope, shift: Shift, userIds: string[]) {
  yield userIds.slice(0, BATCH);
  const rest = userIds.slice(BATCH);
  if (rest.length === 0) return;
  const people = rest.length > MOST_BY_ID ? 'everyone' : rest;
  const schedules = await schedulesOf(scope, people, { from: shift.date, to: shift.date });
  const heldBy = (userId: string) => schedules.daysOf(userId).flatMap(heldOn);
  yield* chunk(
    rest.filter((userId) => !heldBy(userId).some((held) => overlaps(held, shift))),
    BATCH,
  );
}

/** Those of the people who could take the slot: the rested first, then by the fewest hours. */
export async function freeAmong(
  scope: Scope,
  slot: SlotRow,
  userIds: string[],
  regularIds = new Set<string>(),
) {
  const shift = slotShift(slot);
  const week = weekOf(slot.date);
  const free: (Omit<FreePerson, 'person'> & { userId: string })[] = [];

  for await (const batch of batchesOf(scope, shift, uniq(userIds))) {
    for (const [userId, person] of await commitmentsOf(scope, batch, week)) {
      if (holdsPlace(person, slot.id) || busyObstacle(shift, person)) continue;
      const others = shiftsBeside(shift, person);
      const thisWeek = others.filter(
        ({ date, slotId }) =>
          week.from <= date && date <= week.to && !person.pending.has(slotId ?? ''),
      );
      free.push({
        userId,
        shortRestMinutes: shortRestMinutes(shift, others),
        weekMinutes: sumBy(thisWeek, scheduledMinutes),
        isRegular: regularIds.has(userId),
      });
    }
    if (free.filter(isRested).length >= MAX_ASKED) break;
  }
  const ranked = sortBy(free, [
    (one) => !isRested(one),
    (one) => !one.isRegular,
    'weekMinutes',
    'userId',
  ]);
  return ranked.slice(0, MAX_ASKED);
}

/** Those who gave the slot up or were taken off it are not suggested again. */
function takenOff(db: Db, slot: SlotRow) {
  return db
    .selectFrom('shiftRegistrations')
    .select('userId')
    .where('slotId', '=', slot.id)
    .where('status', '=', 'cancelled');
}

/** The free people in the actor's team, or for HR in the company. Regulars are looked at first. */
export async function freeForManager(context: Reading, slot: SlotRow) {
  const { db, actor } = context;
  const regulars = await regularsOf(db, slot);
  const regularIds = new Set(regulars.map(({ id }) => id));
  const departmentIds = new Set(regulars.map(({ departmentId }) => departmentId));
  const people = await db
    .selectFrom('users')
    .select(['id', 'departmentId'])
    .where('status', '=', 'active')
    .where('id', '!=', actor.id)
    .where('role', '!=', 'leadership')
    .where('id', 'not in', takenOff(db, slot))
    .$if(!can(actor, 'administer'), (all) => all.where('id', 'in', teamOf(db, actor.id)))
    .execute();
  const [alike, others] = partition(people, ({ departmentId }) => departmentIds.has(departmentId));
  const likeliest = [...partition(alike, ({ id }) => regularIds.has(id)).flat(), ...others];
  return freeAmong(
    context,
    slot,
    likeliest.map(({ id }) => id),
    regularIds,
  );
}

export async function listFreePeople(context: Reading, slot: SlotRow): Promise<FreePerson[]> {
  const free = await freeForManager(context, slot);
  const people = await peopleByIds(
    context.db,
    free.map(({ userId }) => userId),
  );
  return free.map(({ userId, ...facts }) => ({ ...facts, person: people.get(userId)! }));
}
