import { fullObstacle, isRested, startedObstacle } from '@allone/domain/shifts';
import { requireDecider } from '#modules/approvals/index';
import { notify } from '#modules/notifications/index';
import { peopleByIds } from '#modules/staff/index';
import { conflict, forbidden, notFound } from '#platform/errors';
import type { Input, Writing } from '#platform/features/index';
import { newId } from '#platform/ids';
import { arrangeableAmong } from '../authority';
import { refuseOn } from '../obstacles';
import { lockRegistration } from '../places/registration-queries';
import { markShiftsStale, markSlotsStale } from '../schedule/changes';
import { lockSlot, type SlotRow } from '../slots/slot-queries';
import { openCoversOf, requireCover } from './cover-queries';
import { freeAmong, freeForManager, regularsOf } from './free-people';

async function invite(
  change: Writing,
  slot: SlotRow,
  free: { userId: string }[],
  cover: { registrationId: string | null; placesWanted: number },
) {
  if (free.length === 0) throw conflict('nobody_free', 'Nobody is free for this shift');
  const { db, actor, now } = change;
  const id = newId();
  const userIds = free.map(({ userId }) => userId);
  await db
    .insertInto('shiftCovers')
    .values({ ...cover, id, slotId: slot.id, askedBy: actor.id, createdAt: now })
    .execute();
  await db
    .insertInto('coverInvitations')
    .values(userIds.map((userId) => ({ coverId: id, userId, startsAt: slot.startsAt })))
    .execute();

  await notify(change, userIds, { kind: 'shifts.coverAsked', subjectId: slot.id });
  markShiftsStale(change, [actor.id, ...userIds]);
  return { id, askedCount: userIds.length };
}

export async function askForCover(
  change: Writing,
  { params, body }: Input<'POST /shifts/slots/:id/cover'>,
) {
  const { db, now } = change;
  const { userIds } = body;
  const slot = await lockSlot(db, params.id);
  if (userIds) {
    const named = new Set(userIds).size;
    if ((await peopleByIds(db, userIds)).size < named) throw notFound('Person');
    if ((await arrangeableAmong(change, userIds)).size < named) throw forbidden('Not in your team');
  }
  refuseOn(startedObstacle(slot, now) ?? fullObstacle(slot));

  const free = userIds
    ? await freeAmong(change, slot, userIds)
    : (await freeForManager(change, slot)).filter(isRested);
  return invite(change, slot, free, { registrationId: null, placesWanted: body.places });
}

/** Colleagues are the person's own department, and whoever else works this template. */
export async function offerPlace(change: Writing, registrationId: string) {
  const { db, actor, now } = change;
  const { registration, slot } = await lockRegistration(db, registrationId);
  if (registration.userId !== actor.id) throw forbidden('You can offer only your own shift');
  if (registration.status !== 'approved') {
    throw conflict('not_on_shift', 'Only an approved shift can be offered');
  }
  refuseOn(startedObstacle(slot, now));
  const covers = await openCoversOf(db, slot);
  if (covers.some((cover) => cover.registrationId === registrationId)) {
    throw conflict('already_offered', 'You have already offered this shift');
  }

  const regularIds = (await regularsOf(db, slot)).map(({ id }) => id);
  const department = await db
    .selectFrom('users')
    .select('id')
    .where('departmentId', '=', actor.departmentId)
    .where('status', '=', 'active')
    .where('role', '=', actor.role)
    .execute();
  const colleagueIds = [...regularIds, ...department.map(({ id }) => id)];
  const free = await freeAmong(change, slot, colleagueIds, new Set(regularIds));
  return invite(change, slot, free, { registrationId, placesWanted: 1 });
}

export async function withdrawCover(change: Writing, id: string) {
  const cover = await requireCover(change.db, id);
  if (cover.askedBy !== change.actor.id) await requireDecider(change, cover.askedBy);
  await lockSlot(change.db, cover.slotId);
  await change.db
    .updateTable('shiftCovers')
    .set({ placesWanted: 0 })
    .where('id', '=', id)
    .execute();
  await markSlotsStale(change, [cover.slotId]);
}
