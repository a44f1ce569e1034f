import { expect, test } from 'vitest';
import { addOffice, fixAt, setUp } from '#testing/vitest';

const present = (count) => (figures) => figures.attendance.present === count;

test('an open dashboard follows check-ins and midnight, counting people', async () => {
  const { company, clock } = await setUp();
  await addOffice(company);
  const [director, worker] = [await company.hire({ role: 'leadership' }), await company.hire()];
  const socket = await director.connect();
  await socket.send('dashboard:watch');
  await socket.next('dashboard:update', present(0));

  for (const punch of ['in', 'out', 'in']) {
    await worker.call(`POST /attendance/check-${punch}`, { body: fixAt(0) });
  }
  expect(await socket.next('dashboard:update', present(1))).toEqual(
    await director.call('GET /dashboard'),
  );

  clock.set('2027-01-13T00:00:00+07:00');
  expect((await socket.next('dashboard:update', present(0))).date).toBe('2027-01-13');
});

test.for(['employee', 'manager'])('%s may neither fetch nor watch it', async (role) => {
  const { company } = await setUp();
  const person = await company.hire({ role });
  const socket = await person.connect();
  expect((await person.refusal('GET /dashboard')).status).toBe(403);
  expect(await socket.send('dashboard:watch')).toMatchObject({ code: 'forbidden' });
  expect(socket.received.map(({ name }) => name)).toEqual(['refused']);
});
