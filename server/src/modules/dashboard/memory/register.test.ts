import { addDays, datesIn } from '@allone/domain/calendar';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { checkIn } from '#testing/ten-people';
import { addOffice, setUp } from '#testing/vitest';
import { turnoutOf } from '../people';
import { openView } from '../view';
import { createMemories } from './memories';

/** A company as a process that has just started sees it. */
async function withColdMemory(staff = 0) {
  const world = await setUp();
  const { services } = world.server;
  const [facts] = await services.companies.withIds([world.company.id]);
  await Promise.all(range(staff).map(() => world.company.hire()));
  const memories = createMemories(services);
  const look = (filter = {}) => openView(memories, services.unattended(facts), filter);
  return { ...world, look };
}

const monthUpTo = (to) => datesIn({ from: addDays(to, -29), to });

test('months that are read side by side all come to an end', async () => {
  const { look } = await withColdMemory(36);
  const view = await look();
  const months = ['2027-01-12', '2026-11-12', '2026-09-12'].map(monthUpTo);
  const read = await Promise.all(months.map((dates) => view.register.read(view, dates)));
  for (const { rolls, members } of read) {
    expect(rolls.filter((roll) => members.every(({ id }) => roll.entryOf(id)))).toHaveLength(30);
  }
});

test('other requests get a turn between the steps of many readers', async () => {
  const { look } = await withColdMemory();
  const view = await look();
  let [turns, immediate] = [0, undefined];
  const countTurns = () => (immediate = setImmediate(() => ((turns += 1), countTurns())));
  countTurns();
  await Promise.all(monthUpTo(view.today).map((date) => view.register.read(view, [date])));
  clearImmediate(immediate);
  expect(turns).toBeGreaterThanOrEqual(29);
});

test('readers who wait together share one step, however much news keeps coming', async () => {
  const { company, look } = await withColdMemory();
  const view = await look();
  const { register, today, services } = view;
  await register.read(view, [today]);

  let steps = 0;
  function now() {
    steps += 1;
    register.hear({ people: [company.hr.id], from: today, to: today });
    return services.clock.now();
  }
  const inRush = { ...view, services: { ...services, clock: { now } } };
  await Promise.all(range(20).map(() => register.read(inRush, [today])));
  expect(steps).toBe(1);
});

test('a slow reader leaves behind no count by the old departments', async () => {
  const { company, hr, look } = await withColdMemory();
  await addOffice(company);
  const person = await company.hire();
  await checkIn(person);
  const { id: departmentId } = await hr.call('POST /departments', { body: { name: 'Sales' } });
  const view = await look({ departmentId });
  const read = () => view.register.read(view, [view.today]);
  const presentIn = ({ rolls, members }) => turnoutOf(view, members, rolls[0], 'day').present;

  const slow = await read();
  await hr.call('PATCH /users/:id', { params: { id: person.id }, body: { departmentId } });
  await read();
  presentIn(slow);
  expect(presentIn(await read())).toBe(1);
});
