import { DAY } from '@allone/domain/calendar';
import { expect, shot, submitSignInForm, test } from './support';
import { expectAccessible } from './support/axe';
import { button, field, press } from './support/controls';

const savedKeys = (page) => page.evaluate(() => Object.keys(localStorage).join());

async function signOut(page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await press(page, 'Sign out');
  await press(page.getByRole('dialog'), 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
}

test('a link survives sign-in and reloads', async ({ company, openApp }) => {
  const page = await openApp({ path: '/attendance' });
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.reload();
  await submitSignInForm(page, company.hr.credentials);
  await expect(page.getByText('No attendance in January 2027')).toBeVisible();

  await page.reload();
  await expect(page.getByText('No attendance in January 2027')).toBeVisible();
});

test('scripts can read no token and no password', async ({ company, openApp }) => {
  const page = await openApp();
  const login = page.waitForResponse('**/api/auth/login');
  await submitSignInForm(page, company.hr.credentials);
  const reply = await (await login).json();
  await expect(page.getByText('Not checked in')).toBeVisible();

  const [cookie] = await page.context().cookies();
  const readable = await page.evaluate(() =>
    JSON.stringify([document.cookie, { ...localStorage }, { ...sessionStorage }]),
  );
  expect(cookie.httpOnly).toBe(true);
  expect(reply).not.toHaveProperty('refreshToken');
  for (const secret of [cookie.value, reply.accessToken, company.hr.credentials.password]) {
    expect(readable).not.toContain(secret);
  }
});

test('somebody who is disabled is thrown out, and their data wiped', async ({
  company,
  signIn,
}) => {
  const person = await company.hire();
  const page = await signIn(person, { path: '/more' });
  await expect.poll(() => savedKeys(page)).toContain(person.id);
  await page.getByRole('button', { name: 'Clear cache' }).click();

  await company.hr.call('PATCH /users/:id', {
    params: { id: person.id },
    body: { status: 'disabled' },
  });

  await expect(page.getByText('Account disabled')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectAccessible(page);
  await expect(field(page, 'Company code')).toHaveValue(company.code);
  await expect.poll(() => savedKeys(page)).not.toContain(person.id);
});

test('an expired session leads to sign-in, which says so', async ({ server, company, signIn }) => {
  const page = await signIn(company.hr);
  await expect(page.getByText('Not checked in')).toBeVisible();

  // Left open, the app could notice before the reload, which would then clear its message.
  await page.goto('about:blank');
  server.clock.advance(400 * DAY);
  await page.goto('/');

  await expect(page.getByText('Your session has ended')).toBeVisible();
});

test('a sign-out made offline ends the session once the network is back', async ({
  server,
  company,
  signInWithForm,
}) => {
  const page = await signInWithForm(company.hr, { path: '/more' });
  await expect.poll(() => savedKeys(page)).toContain(company.hr.id);
  await page.context().route('**/api/**', (route) => route.abort());
  const [cookie] = await page.context().cookies();
  // The sign-in screen shows before the first try, which must not find the network back.
  const firstTry = page.waitForEvent('requestfailed', (sent) => sent.url().endsWith('/logout'));
  await signOut(page);
  await firstTry;
  expect(await savedKeys(page)).not.toContain(company.hr.id);

  await page.context().unrouteAll();
  const logout = page.waitForResponse('**/api/auth/logout');
  await page.reload();
  await logout;

  await expect(page.getByText(`${company.code} Ltd`)).toBeVisible();
  await shot(page, 'sign-in-again');
  await field(page, 'Company code').fill('OTHER');
  await expect(page.getByText(`${company.code} Ltd`)).toBeHidden();
  const headers = { cookie: `${cookie.name}=${cookie.value}` };
  const refusal = await server.client().refusal('POST /auth/refresh', { body: {}, headers });
  expect(refusal.status).toBe(401);
});

test('signing out in one tab signs out the others', async ({ company, signIn }) => {
  const page = await signIn(company.hr);
  await expect(page.getByText('Not checked in')).toBeVisible();
  const other = await page.context().newPage();
  await other.goto('/');
  await expect(other.getByText('Not checked in')).toBeVisible();

  await signOut(page);

  await expect(button(other, 'Sign in')).toBeVisible();
});

test('a mistyped password is named, and signs nobody out', async ({ server, company, signIn }) => {
  const { credentials } = company.hr;
  const page = await signIn(company.hr, { path: '/change-password' });
  const current = field(page, 'Old password');
  await current.fill('not my password');
  await field(page, 'New password').fill('something else');
  await field(page, 'Repeat it').fill('something else');
  await press(page, 'Save');
  await expect(current).toHaveAttribute('aria-invalid', 'true');
  await shot(page, 'change-password');

  await current.fill(credentials.password);
  await press(page, 'Save');

  await expect(page.getByText('Password changed')).toBeVisible();
  const body = { ...credentials, password: 'something else' };
  expect((await server.client().call('POST /auth/login', { body })).user.id).toBe(company.hr.id);
});
