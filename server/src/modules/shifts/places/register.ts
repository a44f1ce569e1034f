import { cancelObstacle, registerObstacle } from '@allone/domain/shifts';
import { openRequest } from '#modules/approvals/index';
import { notify } from '#modules/notifications/index';
import { approversOf } from '#modules/staff/index';
import { lockRows } from '#platform/database/index';
import { conflict, forbidden } from '#platform/errors';
import type { Writing } from '#platform/features/index';
import { newId } from '#platform/ids';
import { refuseOn } from '../obstacles';
import { markShiftsStale } from '../schedule/changes';
import { lockSlot, slotShift } from '../slots/slot-queries';
import { commitmentsOf, datesSpanning } from './commitments';
import {
  getRegistration,
  LIVE,
  lockRegistration,
  presentRegistration,
} from './registration-queries';
import { releasePlaces } from './release';

export async function register(change: Writing, slotId: string) {
  const { db, actor, now } = change;
  await lockRows(db, 'users', [actor.id]);
  const slot = await lockSlot(db, slotId);
  const person = (await commitmentsOf(change, [actor.id], datesSpanning([slot]))).get(actor.id)!;
  if (person.shifts.some((shift) => shift.slotId === slotId)) {
    throw conflict('already_registered', 'You are already registered for this shift');
  }
  refuseOn(registerObstacle({ ...slot, ...slotShift(slot) }, person, now));

  const id = newId();
  await db
    .insertInto('shiftRegistrations')
    .values({ id, slotId, userId: actor.id, date: slot.date, status: 'pending', createdAt: now })
    .execute();
  await openRequest(change, { id, kind: 'shift', userId: actor.id });
  markShiftsStale(change, [actor.id]);
  return getRegistration(db, id);
}

export async function cancelRegistration(change: Writing, id: string) {
  const { db, actor, now } = change;
  const { registration, slot } = await lockRegistration(db, id);
  if (registration.userId !== actor.id)
    throw forbidden('You can cancel only your own registration');
  if (!LIVE.includes(registration.status)) return presentRegistration(registration);
  refuseOn(cancelObstacle(slot, now));

  await releasePlaces(change, [registration], { status: 'cancelled' });
  if (registration.status === 'approved') {
    const managers = await approversOf(db, actor.id);
    await notify(change, managers, { kind: 'shifts.cancelled', subjectId: slot.id });
  }
  return getRegistration(db, id);
}
