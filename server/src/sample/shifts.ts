import { addDays, startOfDay } from '@allone/domain/calendar';
import { addHoliday, assignPattern, createPattern, createTemplate } from '#modules/shifts/index';
import { sitesInUse } from '#modules/sites/index';
import type { Writing } from '#platform/features/index';
import type { Sample } from './sample';
import { addLeave } from './shifts-leave';
import { addSlots, HISTORY_DAYS, SHOP_SHIFTS, SHOWROOM } from './shifts-slots';
import { sampleSites } from './sites';

/** An office on fixed hours, a factory with three crews, and a shop where people sign up. */
export async function addShifts(sample: Sample) {
  const { db, company, hr, today, act } = sample;
  if (!(await db.selectFrom('shiftTemplates').select('id').executeTakeFirst())) {
    const from = addDays(today, -HISTORY_DAYS);
    await act(hr, startOfDay(company.zone, from), (change) => setUpWorkplaces(change, sample));
  }
  await addSlots(sample);
  await addLeave(sample);
}

async function setUpWorkplaces(change: Writing, { people, today }: Sample) {
  const sites = await sitesInUse(change.db);
  async function template(name: string, site: { name: string }, hours: string, capacity: number) {
    const [startTime = '', endTime = '', breakStart, breakEnd] = hours.split(/[- ]/);
    const siteId = (sites.find((one) => one.name === site.name) ?? sites[0]!).id;
    const body = { name, siteId, startTime, endTime, breakStart, breakEnd, capacity };
    return (await createTemplate(change, { body })).id;
  }
  const { office, factory, shop } = sampleSites;
  const day = await template('Office', office, '08:00-17:00 12:00-13:00', 30);
  const early = await template('Morning', factory, '06:00-14:00 10:00-10:30', 6);
  const late = await template('Afternoon', factory, '14:00-22:00 18:00-18:30', 6);
  const night = await template('Night', factory, '22:00-06:00 02:00-02:30', 6);
  await template(SHOP_SHIFTS[0], shop, '08:00-14:00', 2);
  await template(SHOP_SHIFTS[1], shop, '14:00-20:00', 2);
  await template(SHOWROOM, office, '09:00-13:00', 2);

  const departmentsOf = (members: typeof people) => [
    ...new Set(members.map((one) => one.departmentId)),
  ];
  const inFactory = people.filter(({ department }) => department === 'Factory');
  const atDesks = people.filter(({ department }) => !['Factory', 'Shops'].includes(department));
  const managers = people.filter(({ role }) => role === 'manager');

  const days = [
    [early, early, early, early, early, early, null],
    [late, late, late, late, null, night, night],
    [night, night, night, night, night, null, null],
  ].flat();
  const rotation = await createPattern(change, { body: { name: 'Three crews', crews: 3, days } });
  await assignPattern(change, {
    params: rotation,
    body: { departmentIds: departmentsOf(inFactory) },
  });

  const week = [day, day, day, day, day, null, null];
  const officeWeek = await createPattern(change, { body: { name: 'Office week', days: week } });
  const body = { departmentIds: departmentsOf(atDesks), userIds: managers.map(({ id }) => id) };
  await assignPattern(change, { params: officeWeek, body });

  const holidays = { 'Harvest festival': -23, 'Founding day': 26 };
  for (const [name, daysAway] of Object.entries(holidays)) {
    const date = addDays(today, daysAway);
    await addHoliday(change, { body: { name, from: date, to: date } });
  }
}
