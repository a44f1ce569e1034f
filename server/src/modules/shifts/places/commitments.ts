import type { DateRange } from '@allone/domain/calendar';
import {
  heldOn,
  withNeighbours,
  type Commitments,
  type RegistrationStatus,
} from '@allone/domain/shifts';
import { groupBy } from 'es-toolkit';
import { prepare } from '#platform/database/index';
import type { Scope } from '#platform/features/index';
import { schedulesOf } from '../schedule/schedules';
import { selectSlots, slotShift } from '../slots/slot-queries';

export interface PersonCommitments extends Commitments {
  fullName: string;
  /** The ids of their pending registrations, by slot. */
  pending: Map<string, string>;
}

type Asked = DateRange & { userIds: string[] };

const employmentOf = prepare((db, { userIds }: Pick<Asked, 'userIds'>) =>
  db
    .selectFrom('users')
    .select(['id', 'fullName', 'status', 'startDate', 'lastDay'])
    .where('id', 'in', userIds),
);

export const pendingPlacesOf = prepare((db, { userIds, from, to }: Asked) =>
  selectSlots(db)
    .innerJoin('shiftRegistrations', 'shiftRegistrations.slotId', 'shiftSlots.id')
    .select(['shiftRegistrations.id as registrationId', 'userId'])
    .where('userId', 'in', userIds)
    .where((eb) => eb.between('shiftRegistrations.date', from, to))
    .where('shiftRegistrations.status', '=', 'pending' satisfies RegistrationStatus),
);

/** What claims these people's time on the dates and on those beside them. Unknown ids are left out. */
export async function commitmentsOf(scope: Scope, userIds: string[], dates: DateRange) {
  const range = withNeighbours(dates);
  const people = await employmentOf(scope.db, { userIds });
  const schedules = await schedulesOf(scope, userIds, range);
  const pending = groupBy(
    await pendingPlacesOf(scope.db, { userIds, ...range }),
    ({ userId }) => userId,
  );

  return new Map(
    people.map(({ id, status, ...person }): [string, PersonCommitments] => {
      const days = schedules.daysOf(id);
      const wished = pending[id] ?? [];
      const approved = days.flatMap(heldOn);
      return [
        id,
        {
          ...person,
          isActive: status === 'active',
          shifts: [...approved, ...wished.map(slotShift)],
          leaveDates: days.filter(({ leave }) => leave.length > 0).map(({ date }) => date),
          pending: new Map(wished.map((slot) => [slot.id, slot.registrationId])),
        },
      ];
    }),
  );
}

export function holdsPlace(person: PersonCommitments, slotId: string) {
  return !person.pending.has(slotId) && person.shifts.some((shift) => shift.slotId === slotId);
}

/** The dates from the earliest of the shifts to the latest. */
export function datesSpanning(shifts: { date: string }[]): DateRange {
  const dates = shifts.map(({ date }) => date).sort();
  return { from: dates[0]!, to: dates.at(-1)! };
}
