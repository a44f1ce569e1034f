import { DAY } from '@allone/domain/calendar';
import { expect, onTestFinished, test } from 'vitest';
import { companyRows } from '#testing/company-rows';
import { setUp, startTestServer } from '#testing/vitest';
import { prepareSample } from './index';

test('each printed sign-in works, and a later start adds only the days between', async () => {
  // The sample is made on SQLite only, whichever engine the other tests use.
  const server = await startTestServer({ env: { DATABASE_URL: '' } });
  onTestFinished(() => server.close());
  const printed = await prepareSample(server.app());
  const [, password] = printed.match(/the password (\w+)/);

  const accounts = [];
  for (const login of printed.match(/\S+@demo\.example/g)) {
    const body = { companyCode: 'DEMO', login, password };
    accounts.push(await server.client().call('POST /auth/login', { body }));
  }
  const roles = accounts.map(({ user }) => user.role);
  expect(roles).toEqual(['employee', 'manager', 'hr_admin', 'leadership']);

  const rows = () => companyRows(server, accounts[0].company.id);
  const before = await rows();
  expect(await prepareSample(server.app())).toBe(printed);
  expect(await rows()).toEqual(before);

  server.clock.advance(2 * DAY);
  await prepareSample(server.app());
  expect((await rows()).length).toBeGreaterThan(before.length);
});

test('a store that holds a real company gets no sample', async () => {
  const { server } = await setUp();
  expect(await prepareSample(server.app())).toBeNull();
  expect(await server.services.companies.all()).toHaveLength(1);
});
