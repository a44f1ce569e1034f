import { notify } from '#modules/notifications/index';
import { audit } from '#platform/audit';
import { lockRows } from '#platform/database/index';
import { conflict } from '#platform/errors';
import type { Input, Writing } from '#platform/features/index';
import { shiftLabel } from '../labels';
import { LIVE, selectRegistrations } from '../places/registration-queries';
import { releasePlaces } from '../places/release';
import { markSlotsStale } from '../schedule/changes';
import { lockSlot, presentSlot } from './slot-queries';

export async function resizeSlot(
  change: Writing,
  { params, body }: Input<'PATCH /shifts/slots/:id'>,
) {
  const slot = await lockSlot(change.db, params.id);
  if (body.capacity < slot.approvedCount) {
    const message = `${slot.approvedCount} people are approved. Remove somebody first`;
    throw conflict('capacity_too_low', message, 'capacity');
  }
  await change.db.updateTable('shiftSlots').set(body).where('id', '=', slot.id).execute();

  await audit(change, {
    action: 'shiftSlot.updated',
    subject: { id: slot.id, name: shiftLabel(slot) },
    before: { capacity: slot.capacity },
    after: body,
  });
  await markSlotsStale(change, [slot.id]);
  return presentSlot({ ...slot, ...body });
}

export async function callOffSlot(change: Writing, { params }: Input<'DELETE /shifts/slots/:id'>) {
  const { db, actor, now } = change;
  const live = selectRegistrations(db).where('slotId', '=', params.id).where('status', 'in', LIVE);
  const peopleOnIt = (await live.execute()).map(({ userId }) => userId);
  await lockRows(db, 'users', peopleOnIt);
  const slot = await lockSlot(db, params.id);
  if (slot.startsAt < now && slot.approvedCount > 0) {
    throw conflict('shift_started', 'This shift has already started, and people are on it');
  }
  const registrations = await live.execute();
  await releasePlaces(change, registrations, { status: 'cancelled', decidedBy: actor.id });
  await db.updateTable('shiftSlots').set({ removedAt: now }).where('id', '=', slot.id).execute();

  const userIds = registrations.map(({ userId }) => userId);
  await notify(change, userIds, { kind: 'shifts.calledOff', subjectId: slot.id });
  await audit(change, {
    action: 'shiftSlot.removed',
    subject: { id: slot.id, name: shiftLabel(slot) },
  });
  await markSlotsStale(change, [slot.id]);
}
