import { busyObstacle, fullObstacle, shiftsBeside, shortRestMinutes } from '@allone/domain/shifts';
import { requireDecider, type RequestKind, type RequestSummary } from '#modules/approvals/index';
import { notify } from '#modules/notifications/index';
import { requireUser } from '#modules/staff/index';
import { audit } from '#platform/audit';
import { conflict } from '#platform/errors';
import type { Reading, Writing } from '#platform/features/index';
import { shiftLabel } from '../labels';
import { selectSlots, slotShift } from '../slots/slot-queries';
import { commitmentsOf, datesSpanning } from './commitments';
import { getRegistration, lockRegistration, presentRegistration } from './registration-queries';
import { releasePlaces } from './release';
import { seatPerson } from './seat';

export async function decideRegistration(
  change: Writing,
  id: string,
  { approved, note }: { approved: boolean; note?: string | null },
) {
  const { db, actor } = change;
  const { registration, slot } = await lockRegistration(db, id);
  const { userId } = registration;
  await requireDecider(change, userId);

  const status = approved ? 'approved' : 'rejected';
  if (registration.status === status) return presentRegistration(registration);
  if (registration.status !== 'pending') {
    throw conflict('already_decided', `This registration was already ${registration.status}`);
  }
  if (status === 'approved') await seatPerson(change, { userId, slotId: slot.id });
  else
    await releasePlaces(change, [registration], {
      status,
      decidedBy: actor.id,
      reason: note || null,
    });

  await notify(change, [userId], { kind: `shifts.${status}`, subjectId: slot.id });
  await audit(change, {
    action: `shift.${status}`,
    subject: { id: userId, name: (await requireUser(db, userId)).fullName },
    after: { shift: shiftLabel(slot), selfApproved: approved && userId === actor.id },
  });
  return getRegistration(db, id);
}

function restWarning(minutes: number | null) {
  if (minutes === null) return null;
  if (minutes < 60) return 'No rest between this and another shift';
  return `Only ${Math.floor(minutes / 60)} h of rest between this and another shift`;
}

async function describe(context: Reading, ids: string[]) {
  const wishes = await selectSlots(context.db)
    .innerJoin('shiftRegistrations', 'shiftRegistrations.slotId', 'shiftSlots.id')
    .select(['shiftRegistrations.id as registrationId', 'userId'])
    .where('shiftRegistrations.id', 'in', ids)
    .execute();
  const userIds = wishes.map(({ userId }) => userId);
  const people = await commitmentsOf(context, userIds, datesSpanning(wishes));

  return new Map(
    wishes.map((slot): [string, RequestSummary] => {
      const [shift, person] = [slotShift(slot), people.get(slot.userId)!];
      const obstacle = fullObstacle(slot) ?? busyObstacle(shift, person);
      const rest = shortRestMinutes(shift, shiftsBeside(shift, person));
      const summary = {
        title: slot.name,
        from: slot.date,
        startsAt: slot.startsAt,
        endsAt: slot.endsAt,
        detail: `${slot.siteName} · ${slot.approvedCount} of ${slot.capacity} places taken`,
        warning: obstacle?.message ?? restWarning(rest),
        path: `/shifts/slots/${slot.id}`,
      };
      return [slot.registrationId, summary];
    }),
  );
}

export const shiftRequests: RequestKind = {
  kind: 'shift',
  label: 'Shift',
  describe,
  decide: decideRegistration,
};
