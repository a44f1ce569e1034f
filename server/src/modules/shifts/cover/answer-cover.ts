import { startedObstacle } from '@allone/domain/shifts';
import { notify } from '#modules/notifications/index';
import { approversOf } from '#modules/staff/index';
import { audit } from '#platform/audit';
import { lockRows } from '#platform/database/index';
import { conflict, notFound } from '#platform/errors';
import type { Writing } from '#platform/features/index';
import { shiftLabel } from '../labels';
import { refuseOn } from '../obstacles';
import { getRegistration } from '../places/registration-queries';
import { releasePlaces } from '../places/release';
import { seatPerson } from '../places/seat';
import { markShiftsStale } from '../schedule/changes';
import { lockSlot } from '../slots/slot-queries';
import { requireCover } from './cover-queries';

/** Either answer uses up the actor's invitation. */
async function takeInvitation({ db, actor }: Writing, coverId: string) {
  const { numDeletedRows } = await db
    .deleteFrom('coverInvitations')
    .where('coverId', '=', coverId)
    .where('userId', '=', actor.id)
    .executeTakeFirst();
  if (numDeletedRows === 0n) throw notFound('Request for cover');
}

export async function acceptCover(change: Writing, id: string) {
  const { db, actor, now } = change;
  const { slotId, askedBy, registrationId } = await requireCover(db, id);
  await lockRows(db, 'users', registrationId ? [actor.id, askedBy] : [actor.id]);
  const slot = await lockSlot(db, slotId);
  await takeInvitation(change, id);
  const { placesWanted } = await requireCover(db, id);
  if (placesWanted === 0) throw conflict('cover_closed', 'This shift no longer needs cover');
  refuseOn(startedObstacle(slot, now));

  await db
    .updateTable('shiftCovers')
    .set({ placesWanted: placesWanted - 1 })
    .where('id', '=', id)
    .execute();
  if (registrationId) {
    const ending = { status: 'cancelled', reason: 'Covered by a colleague' } as const;
    await releasePlaces(change, [{ id: registrationId, slotId }], ending);
  }
  const seated = await seatPerson(change, { userId: actor.id, slotId }, askedBy);

  const told = [askedBy, ...(await approversOf(db, actor.id))];
  if (registrationId) told.push(...(await approversOf(db, askedBy)));
  await notify(change, told, { kind: 'shifts.coverTaken', subjectId: slotId });
  const subject = { id: actor.id, name: seated.fullName };
  await audit(change, { action: 'shift.covered', subject, after: { shift: shiftLabel(slot) } });
  return getRegistration(db, seated.registrationId);
}

export async function declineCover(change: Writing, id: string) {
  await takeInvitation(change, id);
  markShiftsStale(change, [change.actor.id, (await requireCover(change.db, id)).askedBy]);
}
