import type { DateRange } from '@allone/domain/calendar';
import { extensionPoint, type Change } from '#platform/features/index';
import type { People } from './entries';

/** Whose schedule changed, and on which dates. A pattern's range ends at `OPEN_END`. */
export interface ScheduleChange extends DateRange {
  people: People;
}

/** Called inside the transaction, once the change is written, so `schedulesOf` already shows it. */
export const scheduleChanges =
  extensionPoint<(change: Change, changed: ScheduleChange) => Promise<void>>();

export async function announceSchedules(change: Change, people: People, { from, to }: DateRange) {
  if (people !== 'everyone' && people.length === 0) return;
  for (const react of scheduleChanges.providers(change)) await react(change, { people, from, to });
  markShiftsStale(change, people);
}

/** For these people, and for those who arrange shifts. */
export function markShiftsStale(change: Change, people: People) {
  change.markStale(people, '/shifts');
  change.markStale('leadTeam', '/shifts/roster', '/shifts/slots', '/shifts/leave');
}

/** Places changed. Every app keeps its invitations loaded, so only those who have one are told. */
export async function markSlotsStale(change: Change, slotIds: string[]) {
  const { db } = change;
  const invited = await db
    .selectFrom('coverInvitations')
    .select('userId')
    .where(
      'coverId',
      'in',
      db.selectFrom('shiftCovers').select('id').where('slotId', 'in', slotIds),
    )
    .execute();
  change.markStale(
    invited.map(({ userId }) => userId),
    '/shifts/covers',
  );
  change.markStale('everyone', '/shifts/slots');
}
