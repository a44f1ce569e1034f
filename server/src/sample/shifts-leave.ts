import { addDays, DAY, HOUR, weekOf } from '@allone/domain/calendar';
import { requestLeave } from '#modules/shifts/index';
import type { Sample } from './sample';
import { unlessRefused } from './unless-refused';

/** Each start finds somebody away today and a request waiting. An overlap means it is there already. */
export async function addLeave({ people, hr, now, today, act }: Sample) {
  const week = weekOf(today);
  const dayOfWeek = (days: number) => addDays(week.from, days);
  const leave = [
    { name: 'Jonas Lindqvist', type: 'business_trip', from: dayOfWeek(-13), to: dayOfWeek(-11) },
    { name: 'Rosa Quispe', type: 'paid', ...week },
    { name: 'Priya Raman', type: 'sick', from: today, to: today },
    {
      name: 'Tom Becker',
      type: 'paid',
      from: dayOfWeek(18),
      to: dayOfWeek(21),
      reason: "My sister's wedding",
    },
    {
      name: 'Kenji Sato',
      type: 'unpaid',
      from: dayOfWeek(15),
      to: dayOfWeek(16),
      reason: 'Moving house',
    },
  ] as const;

  for (const { name, ...fields } of leave) {
    const person = people.find(({ fullName }) => fullName === name);
    if (!person) continue;
    const body = { ...fields, part: 'whole' as const, userId: person.id };
    const [by, at] = fields.from > today ? [person, now - 3 * HOUR] : [hr, now - DAY];
    await act(by, at, (change) => requestLeave(change, { body })).catch(unlessRefused);
  }
}
