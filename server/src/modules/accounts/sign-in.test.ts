import { DAY, MINUTE } from '@allone/domain/calendar';
import { expect, test } from 'vitest';
import { companyRows } from '#testing/company-rows';
import { setUp } from '#testing/vitest';

const login = (server, body) => server.client().call('POST /auth/login', { body });
const refused = (server, body) => server.client().refusal('POST /auth/login', { body });

async function newcomer(hr) {
  const user = await hr.call('POST /users', { body: { fullName: 'New', employeeCode: '00417' } });
  return { companyCode: 'ACME', login: '00417', password: user.temporaryPassword };
}

test('codes and e-mail ignore case and outer spaces, but not leading zeros', async () => {
  const { server, company } = await setUp();
  const { id, credentials } = await company.hire({
    employeeCode: '007b',
    email: 'Ann@Acme.example',
  });
  for (const name of [' 007B ', ' ANN@acme.example']) {
    const { user } = await login(server, { ...credentials, companyCode: ' acme ', login: name });
    expect(user.id).toBe(id);
  }
  expect((await refused(server, { ...credentials, login: '7b' })).status).toBe(401);
});

test('refusals come in order, and a disabled account shows only to its owner', async () => {
  const { server, company, hr } = await setUp();
  const { id, credentials } = await company.hire();
  await hr.call('PATCH /users/:id', { params: { id }, body: { status: 'disabled' } });

  expect(await refused(server, { ...credentials, companyCode: 'NOPE' })).toMatchObject({
    status: 404,
    message: 'Company not found',
  });
  const wrongPassword = await refused(server, { ...credentials, password: 'wrong' });
  expect(wrongPassword.status).toBe(401);
  expect(await refused(server, { ...credentials, login: 'nobody' })).toEqual(wrongPassword);
  expect(await refused(server, credentials)).toMatchObject({
    status: 403,
    message: 'Account disabled',
  });

  await company.suspend();
  expect(await refused(server, { ...credentials, password: 'wrong' })).toMatchObject({
    status: 403,
    message: "Your company's service is inactive",
  });
});

test("one company's login does not open another", async () => {
  const { server, hr } = await setUp();
  const other = await server.createCompany();
  expect((await refused(server, { ...hr.credentials, companyCode: other.code })).status).toBe(401);
});

test('a temporary password allows nothing but setting a new one', async () => {
  const { server, company, hr } = await setUp();
  const credentials = await newcomer(hr);
  const { accessToken, user } = await login(server, credentials);
  const app = server.client(accessToken);

  expect(user.mustChangePassword).toBe(true);
  expect((await app.refusal('GET /sites')).code).toBe('password_change_required');
  await expect(server.connect(accessToken)).rejects.toThrow('Set a new password first');

  const body = { currentPassword: credentials.password, newPassword: 'my own password' };
  expect((await app.call('POST /auth/change-password', { body })).user.mustChangePassword).toBe(
    false,
  );
  await app.call('GET /sites');
  expect((await refused(server, credentials)).status).toBe(401);
  await login(server, { ...credentials, password: body.newPassword });

  const stored = (await companyRows(server, company.id)).join();
  expect(stored).toContain('$argon2id$');
  for (const secret of [...Object.values(body), accessToken]) expect(stored).not.toContain(secret);
});

test('a temporary password lasts 14 days', async () => {
  const { server, hr, clock } = await setUp();
  const credentials = await newcomer(hr);
  clock.advance(14 * DAY - 1);
  await login(server, credentials);
  clock.advance(1);
  expect((await refused(server, credentials)).code).toBe('temporary_password_expired');
});

test('wrong passwords lock one account for 15 minutes, and not its neighbours', async () => {
  const { server, company, hr, clock } = await setUp({ env: { RATE_LIMIT_SCALE: '1' } });
  const { credentials } = await company.hire();
  const guesses = await Promise.all(
    Array.from({ length: 14 }, () => refused(server, { ...credentials, password: 'guess' })),
  );
  expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
  expect((await refused(server, credentials)).status).toBe(429);
  await login(server, hr.credentials);
  clock.advance(15 * MINUTE);
  await login(server, credentials);
});
