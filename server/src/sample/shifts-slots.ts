import { addDays, daysBetween, weekOf } from '@allone/domain/calendar';
import { range } from 'es-toolkit';
import { publishSlots, register, seatPeople } from '#modules/shifts/index';
import { chance, type Sample } from './sample';
import { unlessRefused } from './unless-refused';

export const HISTORY_DAYS = 35;
export const SHOP_SHIFTS = ['Shop opening', 'Shop closing'] as const;
export const SHOWROOM = 'Saturday showroom';

/** Keeps slots published to the end of next week. The further off, the more gaps they have. */
export async function addSlots(sample: Sample) {
  const { db, hr, now, today, act } = sample;
  const to = weekOf(addDays(today, 7)).to;
  const earliest = addDays(today, -HISTORY_DAYS);
  const templates = await db
    .selectFrom('shiftTemplates')
    .select(['id', 'name'])
    .where('name', 'in', [...SHOP_SHIFTS, SHOWROOM])
    .where('removedAt', 'is', null)
    .execute();

  for (const { id, name } of templates) {
    const slots = db
      .selectFrom('shiftSlots')
      .select(['id', 'date', 'capacity'])
      .where('templateId', '=', id);
    const last = await slots.orderBy('date', 'desc').executeTakeFirst();
    const from = last && last.date >= earliest ? addDays(last.date, 1) : earliest;
    if (from > to) continue;

    const body = { templateIds: [id], from, to, weekdays: name === SHOWROOM ? [6] : range(1, 8) };
    await act(hr, now, (change) => publishSlots(change, { body })).catch(unlessRefused);
    await staff(sample, name, await slots.where('date', '>=', from).execute());
  }
}

async function staff(
  { people, employee, hr, now, today, act }: Sample,
  name: string,
  slots: { id: string; date: string; capacity: number }[],
) {
  const workplace = name === SHOWROOM ? 'Sales' : 'Shops';
  const team = people.filter(
    ({ id, department, role }) =>
      department === workplace && role === 'employee' && id !== employee.id,
  );
  const places = slots.flatMap(({ id, date, capacity }) =>
    range(capacity).flatMap((place) => {
      const turn = daysBetween('2020-01-01', date) * 4 + (name === SHOP_SHIFTS[1] ? 2 : 0) + place;
      const person = team[turn % team.length];
      const daysAway = daysBetween(today, date);
      const isLastPlace = place === capacity - 1;
      const isGap = chance(name, date, place) < (daysAway > 1 && isLastPlace ? 0.55 : 0.06);
      const isAsked =
        daysAway > 1 && (name === SHOWROOM ? isLastPlace : isGap && chance(date, name) < 0.4);
      return person ? { slotId: id, userId: person.id, person, isGap, isAsked } : [];
    }),
  );

  const filled = places.filter(({ isGap, isAsked }) => !isGap && !isAsked);
  await act(hr, now, (change) => seatPeople(change, filled));
  for (const { person, slotId } of places.filter(({ isAsked }) => isAsked)) {
    await act(person, now, (change) => register(change, slotId)).catch(unlessRefused);
  }
}
