import { addDays, dateIn, type CalendarDate } from '@allone/domain/calendar';
import { OPEN_END } from '@allone/domain/shifts';
import { groupBy } from 'es-toolkit';
import { closeRequests } from '#modules/approvals/index';
import type { HandOverPart, StaffChange } from '#modules/staff/index';
import type { Change, Scope } from '#platform/features/index';
import { shiftLabel } from './labels';
import { endAssignments, sparingBegunShifts } from './patterns/assignments';
import { freePlacesOf, placesOf } from './places/free-places';
import { announceSchedules } from './schedule/changes';
import { schedulesOf } from './schedule/schedules';

const LEFT = 'Left the company';
const NOT_STARTED = 'Starts at the company later';
const ALL_DATES = { from: '1900-01-01', to: OPEN_END };

const idsOf = (changes: StaffChange[]) => changes.map(({ after }) => after.id);

/** Frees the places outside new dates as soon as they are set, and all future ones at disabling. */
export async function releaseLeavers(change: Change, changes: StaffChange[]) {
  const edited = changes.filter(({ before }) => before !== null);
  const redated = edited.filter(
    ({ before, after }) =>
      before?.lastDay !== after.lastDay || before.startDate !== after.startDate,
  );
  await freePlacesOutside(change, redated);
  await announceSchedules(change, idsOf(redated), fromToday(change));

  const disabled = edited.filter(
    ({ before, after }) => before?.status === 'active' && after.status === 'disabled',
  );
  if (disabled.length > 0) await endSchedules(change, idsOf(disabled));
}

async function freePlacesOutside(change: Change, redated: StaffChange[]) {
  const future = { ...fromToday(change), startingAfter: change.now };
  const byDate = (field: 'startDate' | 'lastDay') =>
    Object.entries(groupBy(redated, ({ after }) => after[field] ?? ''));

  for (const [startDate, same] of byDate('startDate')) {
    if (startDate <= future.from) continue;
    await freePlacesOf(change, idsOf(same), { ...future, to: addDays(startDate, -1) }, NOT_STARTED);
  }
  for (const [lastDay, same] of byDate('lastDay')) {
    if (!lastDay) continue;
    await freePlacesOf(change, idsOf(same), { ...future, from: addDays(lastDay, 1) }, LEFT);
  }
}

function fromToday({ company, now }: Scope) {
  return { from: dateIn(company.zone, now), to: OPEN_END };
}

async function endSchedules(change: Change, userIds: string[]) {
  const { db, now } = change;
  const future = fromToday(change);
  await freePlacesOf(change, userIds, { ...ALL_DATES, startingAfter: now }, LEFT);
  for (const group of await sparingBegunShifts(change, { userIds, from: future.from })) {
    await endAssignments(db, group.userIds, group.from);
  }
  const withdrawn = await db
    .updateTable('leaveRequests')
    .set({ status: 'withdrawn' })
    .where('userId', 'in', userIds)
    .where((eb) =>
      eb.or([
        eb('status', '=', 'pending'),
        eb.and([eb('status', '=', 'approved'), eb('fromDate', '>', future.from)]),
      ]),
    )
    .returning('id')
    .execute();
  await closeRequests(
    change,
    withdrawn.map(({ id }) => id),
  );
  await announceSchedules(change, userIds, future);
}

export const futurePlaces: HandOverPart = {
  kind: 'shifts',
  async heldBy(scope, leaver) {
    const places = await placesOf(scope, [leaver.id], {
      ...fromToday(scope),
      startingAfter: scope.now,
    });
    return places.map((place) => ({ id: place.id, title: shiftLabel(place) }));
  },
  async release(change, leaver) {
    const future = fromToday(change);
    await freePlacesOf(change, [leaver.id], { ...future, startingAfter: change.now }, LEFT);
    await announceSchedules(change, [leaver.id], future);
  },
};

export async function endOfLastShift(scope: Scope, userId: string, lastDay: CalendarDate) {
  const schedules = await schedulesOf(scope, [userId], { from: lastDay, to: lastDay });
  return schedules.daysOf(userId)[0]?.shifts.at(-1)?.endsAt ?? null;
}
