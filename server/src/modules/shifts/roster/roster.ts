import { toIso } from '@allone/domain/calendar';
import { can } from '@allone/domain/permissions';
import {
  heldOn,
  leavePartOf,
  scheduledMinutes,
  type RosterDay,
  type RosterRow,
  type RosterShift,
  type Shift,
} from '@allone/domain/shifts';
import { groupBy, sumBy } from 'es-toolkit';
import { presentPerson, teamOf } from '#modules/staff/index';
import { fetchPage } from '#platform/database/index';
import type { Input, Reading } from '#platform/features/index';
import { arrangeableAmong } from '../authority';
import { pendingPlacesOf } from '../places/commitments';
import { selectRegistrations } from '../places/registration-queries';
import { schedulesOf } from '../schedule/schedules';
import { slotShift } from '../slots/slot-queries';

function pageOfPeople({ db, actor }: Reading, query: Input<'GET /shifts/roster'>['query']) {
  const { departmentId, userId } = query;
  const people = db
    .selectFrom('users')
    .select(['id', 'fullName', 'sortName', 'avatarKey', 'status'])
    .where('status', '=', 'active')
    .$if(departmentId !== undefined, (all) => all.where('departmentId', '=', departmentId!))
    .$if(userId !== undefined, (all) => all.where('id', '=', userId!))
    .$if(!can(actor, 'overseeCompany'), (all) => all.where('id', 'in', teamOf(db, actor.id)));
  return fetchPage(people, query, {
    by: [
      ['sortName', 'string'],
      ['id', 'string'],
    ],
    keyOf: (row) => [row.sortName, row.id],
  });
}

function cellOf(shift: Shift, status: RosterShift['status'], registrationId?: string): RosterShift {
  const { name, slotId } = shift;
  const times = { startsAt: toIso(shift.startsAt), endsAt: toIso(shift.endsAt) };
  return { name, ...times, status, slotId, registrationId: registrationId ?? null };
}

export async function listRoster(context: Reading, { query }: Input<'GET /shifts/roster'>) {
  const { db } = context;
  const { from, to } = query;
  const { rows, nextCursor } = await pageOfPeople(context, query);
  const userIds = rows.map(({ id }) => id);
  const schedules = await schedulesOf(context, userIds, { from, to });
  const arrangeable = await arrangeableAmong(context, userIds);
  const pending = groupBy(await pendingPlacesOf(db, { userIds, from, to }), ({ userId }) => userId);
  const places = await selectRegistrations(db)
    .where('userId', 'in', userIds)
    .where((eb) => eb.between('date', from, to))
    .where('status', '=', 'approved')
    .execute();
  const placeIds = new Map(places.map(({ id, userId, slotId }) => [`${userId} ${slotId}`, id]));

  const items = rows.map((user): RosterRow => {
    const schedule = schedules.daysOf(user.id);
    const { skipped } = schedules.factsOf(user.id);
    const days = schedule.map((day): RosterDay => {
      const approved = heldOn(day).map((shift) =>
        cellOf(shift, 'approved', placeIds.get(`${user.id} ${shift.slotId}`)),
      );
      const wished = (pending[user.id] ?? [])
        .filter(({ date }) => date === day.date)
        .map((slot) => cellOf(slotShift(slot), 'pending', slot.registrationId));
      return {
        date: day.date,
        shifts: [...approved, ...wished],
        leave: leavePartOf(day),
        skipped: skipped.includes(day.date),
      };
    });
    return {
      person: presentPerson(user),
      minutes: sumBy(
        schedule.flatMap(({ shifts }) => shifts),
        scheduledMinutes,
      ),
      days: days.filter((day) => day.shifts.length > 0 || day.leave !== null || day.skipped),
      canArrange: arrangeable.has(user.id),
    };
  });
  return { items, nextCursor };
}
