import { addDays, dateIn, type DateRange } from '@allone/domain/calendar';
import {
  leavePartOf,
  type MyDay,
  type PersonFacts,
  type Shift,
  type ShiftsToday,
  type ShiftView,
} from '@allone/domain/shifts';
import { compact, groupBy, uniq } from 'es-toolkit';
import { peopleByIds } from '#modules/staff/index';
import { prepare, prepareRemembered, type Db } from '#platform/database/index';
import type { Reading } from '#platform/features/index';
import { schedulesOf } from '../schedule/schedules';
import { presentTimes } from '../slots/slot-queries';

const COLLEAGUES_SHOWN = 8;

const sitesWithIds = prepareRemembered((db, { ids }: { ids: string[] }) =>
  db.selectFrom('sites').select(['id', 'name']).where('id', 'in', ids),
);

async function shiftPresenter(db: Db, shifts: Shift[]) {
  const ids = uniq(shifts.map(({ siteId }) => siteId));
  const sites = ids.length > 0 ? await sitesWithIds(db, { ids }) : [];
  return (shift: Shift): ShiftView => {
    const siteName = sites.find(({ id }) => id === shift.siteId)?.name ?? '';
    return { ...shift, ...presentTimes(shift), siteName };
  };
}

/** For Home. */
export async function shiftsTodayOf(context: Reading): Promise<ShiftsToday> {
  const { db, actor, company, now } = context;
  const date = dateIn(company.zone, now);
  const schedules = await schedulesOf(context, [actor.id], {
    from: addDays(date, -1),
    to: addDays(date, 7),
  });
  const days = schedules.daysOf(actor.id);
  const today = days[1]!;
  const all = days.flatMap(({ shifts }) => shifts);
  const shifts = all.filter(
    (shift) => shift.date === date || (shift.date < date && shift.endsAt > now),
  );
  const next = all.find((shift) => shift.date > date);

  const present = await shiftPresenter(db, compact([...shifts, next]));
  return {
    shifts: shifts.map(present),
    next: next ? present(next) : null,
    leave: leavePartOf(today),
    holiday: today.holiday,
  };
}

/** Enough of the actor's department on the same crews to name a few on each shift. */
async function crewMatesOf(
  { db, actor }: Reading,
  { patterns }: PersonFacts,
  { from, to }: DateRange,
) {
  if (patterns.length === 0) return [];
  const mates = await db
    .selectFrom('users')
    .select('id')
    .where('departmentId', '=', actor.departmentId)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('patternAssignments')
          .select('userId')
          .whereRef('userId', '=', 'users.id')
          .where('fromDate', '<=', to)
          .where('toDate', '>=', from)
          .where((eb) => eb.or(patterns.map(({ patternId, crew }) => eb.and({ patternId, crew })))),
      ),
    )
    .orderBy('sortName')
    .limit(2 * COLLEAGUES_SHOWN)
    .execute();
  return mates.map(({ id }) => id);
}

const placesInSlots = prepare((db, { ids }: { ids: string[] }) =>
  db
    .selectFrom('shiftRegistrations')
    .select(['slotId', 'userId'])
    .where('slotId', 'in', ids)
    .where('status', '=', 'approved'),
);

export async function listOwnDays(context: Reading, range: DateRange): Promise<MyDay[]> {
  const { db, actor } = context;
  const own = await schedulesOf(context, [actor.id], range);
  const days = own.daysOf(actor.id);
  const shifts = days.flatMap(({ rostered }) => rostered);

  const keyOf = (shift: Shift) => shift.slotId ?? `${shift.templateId} ${shift.date}`;
  const places = await placesInSlots(db, { ids: compact(shifts.map(({ slotId }) => slotId)) });
  const company = places.map(({ slotId, userId }) => ({ key: slotId, userId }));
  const mateIds = await crewMatesOf(context, own.factsOf(actor.id), range);
  if (mateIds.length > 0) {
    const mates = await schedulesOf(context, mateIds, range);
    for (const userId of mateIds) {
      const worked = mates.daysOf(userId).flatMap((day) => day.shifts);
      const onPattern = worked.filter(({ source }) => source === 'pattern');
      company.push(...onPattern.map((shift) => ({ key: keyOf(shift), userId })));
    }
  }

  const others = groupBy(
    company.filter(({ userId }) => userId !== actor.id),
    ({ key }) => key,
  );
  const othersOn = (shift: Shift) => (others[keyOf(shift)] ?? []).map(({ userId }) => userId);
  const shownOn = (shift: Shift) => othersOn(shift).slice(0, COLLEAGUES_SHOWN);
  const people = await peopleByIds(db, shifts.flatMap(shownOn));
  const present = await shiftPresenter(db, shifts);
  return days.map((day) => ({
    date: day.date,
    shifts: day.shifts.map((shift) => ({
      ...present(shift),
      colleagues: shownOn(shift).map((id) => people.get(id)!),
      hasMoreColleagues: othersOn(shift).length > COLLEAGUES_SHOWN,
    })),
    leave: leavePartOf(day),
    holiday: day.holiday,
  }));
}
