import { expect, test } from 'vitest';
import { addOffice, setUp } from '#testing/vitest';

test('a change tells apps what to fetch again, and a refused one tells nothing', async () => {
  const { company, hr } = await setUp();
  const socket = await (await company.hire()).connect();
  await hr.refusal('POST /departments', { body: { name: 'general' } });
  await addOffice(company);
  expect(await socket.next('stale')).toEqual({ paths: ['/sites'] });
});

test.for([
  [
    'is disabled',
    ({ hr }, { id }) =>
      hr.call('PATCH /users/:id', { params: { id }, body: { status: 'disabled' } }),
  ],
  [
    'changes role',
    ({ hr }, { id }) => hr.call('PATCH /users/:id', { params: { id }, body: { role: 'employee' } }),
  ],
  ['signs out', (_, person) => person.call('POST /auth/logout')],
])('the socket of somebody who %s is closed, and no other', async ([, loseAccess]) => {
  const { company, hr } = await setUp();
  const person = await company.hire({ role: 'leadership' });
  const [socket, bystander] = [await person.connect(), await hr.connect()];
  await loseAccess(company, person);
  expect(await socket.closed).toBe('io server disconnect');
  expect(await bystander.send('dashboard:watch')).toBeNull();
});

test("a suspended company's sockets are closed and stay refused", async () => {
  const { company, hr } = await setUp();
  const socket = await hr.connect();
  await company.suspend();
  expect(await socket.closed).toBe('io server disconnect');
  await expect(hr.connect()).rejects.toMatchObject({ data: { code: 'company_suspended' } });
});

test('a malformed event is refused, and the socket carries on', async () => {
  const { hr } = await setUp();
  const socket = await hr.connect();
  expect(await socket.send('dashboard:watch', 'nonsense')).toMatchObject({ code: 'invalid' });
  expect(await socket.next('refused')).toMatchObject({ event: 'dashboard:watch' });
  expect(await socket.send('dashboard:watch')).toBeNull();
});
