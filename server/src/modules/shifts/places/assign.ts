import type { BulkOutcome } from '@allone/domain/shifts';
import { groupBy, partition, uniq } from 'es-toolkit';
import { requireDecider } from '#modules/approvals/index';
import { notify, notifyEach } from '#modules/notifications/index';
import { peopleByIds, requireActiveUser, requireUser } from '#modules/staff/index';
import { audit } from '#platform/audit';
import { conflict, notFound } from '#platform/errors';
import type { Input, Writing } from '#platform/features/index';
import { arrangeableAmong } from '../authority';
import { shiftLabel } from '../labels';
import { requireSlot } from '../slots/slot-queries';
import { getRegistration, LIVE, lockRegistration } from './registration-queries';
import { releasePlaces } from './release';
import { seatPeople, seatPerson, type Seated, type Wish } from './seat';

async function announceAssigned(change: Writing, seated: Seated[]) {
  const bySlot = Object.values(groupBy(seated, ({ slotId }) => slotId));
  await notifyEach(
    change,
    bySlot.map((places) => ({
      kind: 'shifts.assigned',
      subjectId: places[0]!.slotId,
      userIds: places.map(({ userId }) => userId),
    })),
  );
  await audit(
    change,
    ...bySlot.map((places) => ({
      action: 'shift.assigned' as const,
      subject: { id: places[0]!.slotId, name: shiftLabel(places[0]!.slot) },
      after: { people: places.map(({ fullName }) => fullName) },
    })),
  );
}

/** For people whom the actor may decide for. */
export async function assignPlaces(change: Writing, wishes: Wish[]): Promise<BulkOutcome> {
  const { seated, refused } = await seatPeople(change, wishes);
  await announceAssigned(change, seated);
  const failed = refused.map(({ userId, fullName, slot, obstacle }) => {
    return { ...obstacle, userId, fullName, date: slot.date, shiftName: slot.name };
  });
  return { done: seated.length, failed };
}

export async function assignToSlot(
  change: Writing,
  { params, body }: Pick<Input<'POST /shifts/slots/:id/assign'>, 'params' | 'body'>,
): Promise<BulkOutcome> {
  const slot = await requireSlot(change.db, params.id);
  const userIds = uniq(body.userIds);
  const people = await peopleByIds(change.db, userIds);
  if (people.size < userIds.length) throw notFound('Person');

  const arrangeable = await arrangeableAmong(change, userIds);
  const [own, others] = partition(userIds, (id) => arrangeable.has(id));
  const { done, failed } = await assignPlaces(
    change,
    own.map((userId) => ({ userId, slotId: slot.id })),
  );
  const notAllowed = others.map((userId) => ({
    code: 'forbidden',
    message: 'Not in your team',
    userId,
    fullName: people.get(userId)!.fullName,
    date: slot.date,
    shiftName: slot.name,
  }));
  return { done, failed: [...failed, ...notAllowed] };
}

export async function removeFromSlot(
  change: Writing,
  { params, body }: Input<'POST /shifts/registrations/:id/remove'>,
) {
  const { db, actor } = change;
  const { reason, replacementId } = body;
  const others = replacementId
    ? [(await requireActiveUser(db, replacementId, 'replacementId')).id]
    : [];
  const { registration, slot } = await lockRegistration(db, params.id, others);
  const { userId } = registration;
  for (const id of [userId, ...others]) await requireDecider(change, id);
  const { fullName } = await requireUser(db, userId);
  if (!LIVE.includes(registration.status)) {
    throw conflict('not_on_shift', `${fullName} is no longer on this shift`);
  }
  if (replacementId === userId) throw conflict('already_registered', 'Already on this shift');

  await releasePlaces(change, [registration], { status: 'cancelled', decidedBy: actor.id, reason });
  await notify(change, [userId], { kind: 'shifts.removed', subjectId: slot.id });
  const subject = { id: userId, name: fullName };
  await audit(change, {
    action: 'shift.personRemoved',
    subject,
    after: { shift: shiftLabel(slot) },
  });
  if (replacementId) {
    await announceAssigned(change, [
      await seatPerson(change, { userId: replacementId, slotId: slot.id }),
    ]);
  }
  return getRegistration(db, registration.id);
}
