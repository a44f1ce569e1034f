import { uniq } from 'es-toolkit';
import { closeRequests } from '#modules/approvals/index';
import { lockRows } from '#platform/database/index';
import type { Change } from '#platform/features/index';
import { announceSchedules, markShiftsStale, markSlotsStale } from '../schedule/changes';
import { datesSpanning } from './commitments';
import { countPlaces } from './seat';

interface Ending {
  status: 'rejected' | 'cancelled';
  /** Both are left out when people cancel by themselves. */
  decidedBy?: string | null;
  reason?: string | null;
}

/** The one way out of a registration. It frees the place, and closes what was open about it. */
export async function releasePlaces(
  change: Change,
  registrations: { id: string; slotId: string }[],
  { status, decidedBy = null, reason = null }: Ending,
) {
  if (registrations.length === 0) return;
  const { db } = change;
  const ids = registrations.map(({ id }) => id);
  const slotIds = uniq(registrations.map(({ slotId }) => slotId));
  await lockRows(db, 'shiftSlots', slotIds);

  const end = (was: 'pending' | 'approved') =>
    db
      .updateTable('shiftRegistrations')
      .set({ status, decidedBy, reason })
      .where('id', 'in', ids)
      .where('status', '=', was)
      .returning(['id', 'slotId', 'userId', 'date'])
      .execute();
  const [pending, approved] = [await end('pending'), await end('approved')];

  await closeRequests(
    change,
    pending.map(({ id }) => id),
  );
  markShiftsStale(change, uniq(pending.map(({ userId }) => userId)));
  if (approved.length === 0) return;

  await countPlaces(db, approved, -1);
  await db
    .updateTable('shiftCovers')
    .set({ placesWanted: 0 })
    .where('slotId', 'in', slotIds)
    .where('registrationId', 'in', ids)
    .execute();
  await announceSchedules(
    change,
    uniq(approved.map(({ userId }) => userId)),
    datesSpanning(approved),
  );
  await markSlotsStale(change, slotIds);
}
