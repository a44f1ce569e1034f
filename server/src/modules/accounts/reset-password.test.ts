import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { companyRows } from '#testing/company-rows';
import { setUp } from '#testing/vitest';

const login = ({ employeeCode, temporaryPassword }) => [
  'POST /auth/login',
  { body: { companyCode: 'ACME', login: employeeCode, password: temporaryPassword } },
];

test('a reset ends every session, lifts a lock-out, and tells the person who did it', async () => {
  const { server, company, hr } = await setUp({ env: { RATE_LIMIT_SCALE: '1' } });
  const ann = await company.hire();
  const socket = await ann.connect();
  const guess = () =>
    server
      .client()
      .refusal('POST /auth/login', { body: { ...ann.credentials, password: 'wrong' } });
  await Promise.all(range(10).map(guess));
  expect((await guess()).status).toBe(429);

  const headers = { 'idempotency-key': 'once' };
  const slip = await hr.call('POST /users/:id/reset-password', { params: { id: ann.id }, headers });
  expect(await socket.closed).toBe('io server disconnect');
  expect((await ann.refusal('GET /me')).status).toBe(401);
  expect((await guess()).status).toBe(401);
  expect((await companyRows(server, company.id)).join()).not.toContain(slip.temporaryPassword);

  const back = server.client((await server.client().call(...login(slip))).accessToken);
  const body = { currentPassword: slip.temporaryPassword, newPassword: 'my own again' };
  await back.call('POST /auth/change-password', { body });
  expect((await back.call('GET /notifications')).items).toMatchObject([
    {
      kind: 'accounts.passwordReset',
      actor: { fullName: 'Hana Reyes' },
      subject: { path: '/devices' },
    },
  ]);
  expect(
    (await hr.refusal('POST /users/:id/reset-password', { params: { id: hr.id } })).status,
  ).toBe(403);
});

test('slips are issued again only for those who have never signed in', async () => {
  const { server, company, hr } = await setUp();
  const waiting = await hr.call('POST /users', { body: { fullName: 'Waiting' } });
  await hr.call('POST /users', { body: { fullName: 'Left', status: 'disabled' } });
  await company.hire();
  const reset = await hr.call('POST /users/:id/reset-password', {
    params: { id: (await company.hire()).id },
  });

  const { slips } = await hr.call('POST /users/slips', { body: {} });
  expect(slips).toMatchObject([
    { id: waiting.id, department: 'General', expiresAt: '2027-01-26T01:00:00.000Z' },
  ]);
  expect((await server.client().refusal(...login(waiting))).status).toBe(401);
  await server.client().call(...login(slips[0]));
  await server.client().call(...login(reset));
});

test('people see their own devices and sign them out from afar', async () => {
  const { server, company, hr } = await setUp();
  const ann = await company.hire();
  async function signInOn(name) {
    const body = { ...ann.credentials, device: { id: name, name, platform: 'ios' } };
    return server.client((await server.client().call('POST /auth/login', { body })).accessToken);
  }
  const [lost, tablet] = [await signInOn('Lost phone'), await signInOn('Tablet')];
  const { items } = await ann.call('GET /sessions');
  expect(items.map(({ current }) => current)).toEqual([true, false, false]);

  const params = { id: items.find(({ deviceName }) => deviceName === 'Lost phone').id };
  expect((await hr.refusal('DELETE /sessions/:id', { params })).status).toBe(404);
  await ann.call('DELETE /sessions/:id', { params });
  expect((await lost.refusal('GET /me')).status).toBe(401);
  await tablet.call('DELETE /sessions');
  expect((await tablet.call('GET /sessions')).items).toMatchObject([{ deviceName: 'Tablet' }]);
});
