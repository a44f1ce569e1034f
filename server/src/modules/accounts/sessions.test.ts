import { DAY, MINUTE, SECOND } from '@allone/domain/calendar';
import { expect, test } from 'vitest';
import { setUp } from '#testing/vitest';
import { spendReverifyToken } from './reverify';

async function signedIn() {
  const world = await setUp();
  const guest = world.server.client();
  const person = await world.company.hire();
  const tokens = await guest.call('POST /auth/login', { body: person.credentials });
  const refresh = ({ refreshToken }) => ['POST /auth/refresh', { body: { refreshToken } }];
  const appOf = ({ accessToken }) => world.server.client(accessToken);
  return { ...world, guest, person, tokens, refresh, appOf };
}

test('an access token lasts 15 minutes, and a refresh gives a new pair', async () => {
  const { clock, guest, tokens, refresh, appOf } = await signedIn();
  clock.advance(15 * MINUTE);
  expect((await appOf(tokens).refusal('GET /me')).status).toBe(401);
  const renewed = await guest.call(...refresh(tokens));
  expect(renewed.refreshToken).not.toBe(tokens.refreshToken);
  await appOf(renewed).call('GET /me');
});

test('neither token stands in for the other', async () => {
  const { guest, tokens, refresh, appOf } = await signedIn();
  expect((await appOf({ accessToken: tokens.refreshToken }).refusal('GET /me')).status).toBe(401);
  expect((await guest.refusal(...refresh({ refreshToken: tokens.accessToken }))).status).toBe(401);
});

test('a refresh can be repeated for 60 s, and after that its token ends the session', async () => {
  const { clock, guest, tokens, refresh, appOf } = await signedIn();
  const renewed = await guest.call(...refresh(tokens));
  clock.advance(60 * SECOND);
  expect((await guest.call(...refresh(tokens))).refreshToken).toBe(renewed.refreshToken);
  clock.advance(1);
  expect((await guest.refusal(...refresh(tokens))).status).toBe(401);
  expect((await appOf(renewed).refusal('GET /me')).status).toBe(401);
});

test('a session that lies idle for 90 days ends', async () => {
  const { clock, guest, tokens, refresh } = await signedIn();
  clock.advance(90 * DAY);
  expect((await guest.refusal(...refresh(tokens))).status).toBe(401);
});

test('a browser gets its refresh token only as an HttpOnly cookie', async () => {
  const { guest, person } = await signedIn();
  const response = await guest.send('POST /auth/login', {
    body: { ...person.credentials, cookie: true },
    headers: { origin: 'https://allone.example' },
  });
  const [cookie, ...attributes] = response.headers.get('set-cookie').split('; ');
  expect(await response.json()).not.toHaveProperty('refreshToken');
  expect(attributes).toEqual(expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Strict']));

  const headers = { cookie };
  expect(Object.keys(await guest.call('POST /auth/refresh', { headers }))).toEqual(['accessToken']);
  await guest.call('POST /auth/logout', { headers });
  expect((await guest.refusal('POST /auth/refresh', { headers })).status).toBe(401);
});

test('signing out ends that session alone', async () => {
  const { guest, person, tokens, refresh, appOf } = await signedIn();
  await appOf(tokens).call('POST /auth/logout');
  expect((await appOf(tokens).refusal('GET /me')).status).toBe(401);
  expect((await guest.refusal(...refresh(tokens))).status).toBe(401);
  await person.call('GET /me');
});

test('a password change ends every other session, and a mistyped one ends none', async () => {
  const { person, tokens, appOf } = await signedIn();
  const body = { currentPassword: 'mistyped', newPassword: 'something new' };
  expect((await person.refusal('POST /auth/change-password', { body })).status).toBe(400);
  await appOf(tokens).call('GET /me');

  body.currentPassword = person.credentials.password;
  await person.call('POST /auth/change-password', { body });
  expect((await appOf(tokens).refusal('GET /me')).status).toBe(401);
  await person.call('GET /me');
});

test('disabling refuses the next request, and re-enabling brings no session back', async () => {
  const { hr, guest, person, tokens, refresh } = await signedIn();
  const params = { id: person.id };
  await hr.call('PATCH /users/:id', { params, body: { status: 'disabled' } });
  expect(await person.refusal('GET /me')).toMatchObject({ status: 403, code: 'account_disabled' });
  expect((await guest.refusal(...refresh(tokens))).code).toBe('account_disabled');
  await hr.call('PATCH /users/:id', { params, body: { status: 'active' } });
  expect((await person.refusal('GET /me')).status).toBe(401);
});

test('a suspension refuses the next request, until the contract resumes', async () => {
  const { company, person } = await signedIn();
  await company.suspend();
  expect((await person.refusal('GET /me')).code).toBe('company_suspended');
  await company.resume();
  await person.call('GET /me');
});

test('reverify gives a token for one use within two minutes', async () => {
  const { server, clock, person } = await signedIn();
  const { sessionId } = server.services.tokens.readAccess(person.token());
  const company = await server.services.companies.withCode('ACME');
  const spend = ({ reverifyToken }) =>
    server.services
      .unattended(company)
      .write((change) => spendReverifyToken({ ...change, actor: { sessionId } }, reverifyToken));
  const reverify = () => person.call('POST /auth/reverify', { body: person.credentials });

  expect((await person.refusal('POST /auth/reverify', { body: { password: 'x' } })).status).toBe(
    400,
  );
  const first = await reverify();
  clock.advance(2 * MINUTE);
  await spend(first);
  await expect(spend(first)).rejects.toThrow('Enter your password again');

  const second = await reverify();
  clock.advance(2 * MINUTE + 1);
  await expect(spend(second)).rejects.toThrow('Enter your password again');
});
