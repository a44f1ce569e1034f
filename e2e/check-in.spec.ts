import { HOUR, MINUTE, SECOND } from '@allone/domain/calendar';
import { at, dayOf, punchClock } from '../server/src/testing/attendance';
import { givePattern } from '../server/src/testing/shifts';
import { addOffice, expect, fixAt, moveTo, shot, submitSignInForm, test } from './support';
import { expectAccessible } from './support/axe';
import { button, field, press } from './support/controls';

test.beforeEach(async ({ company }) => {
  await company.hr.call('PATCH /company', { body: { browserCheckIn: true } });
  await addOffice(company);
});

test('a first day at work, seen live by leadership', async ({
  server,
  company,
  openApp,
  signIn,
}) => {
  const lan = await company.hr.call('POST /users', { body: { fullName: 'Nguyễn Thị Lan' } });
  const director = await signIn(await company.hire({ role: 'leadership' }), { desktop: true });
  await press(director, /^Dashboard/);
  await expect(director.getByText('Live', { exact: true })).toBeVisible();
  await expect(director.getByLabel(/^Present: 0,/)).toBeVisible();

  // The device's zone is far from the company's, and decides nothing.
  const page = await openApp({ position: fixAt(20) }, { timezoneId: 'America/Sao_Paulo' });
  await submitSignInForm(page, {
    companyCode: company.code,
    login: lan.employeeCode,
    password: lan.temporaryPassword,
  });
  await field(page, 'New password').fill('a password of my own');
  await field(page, 'Repeat it').fill('a password of my own');
  await expectAccessible(page);
  await shot(page, 'set-password');
  await press(page, 'Save');

  await page.getByRole('button', { name: 'Check in' }).click();
  await expect(page.getByText('You are at Head office')).toBeVisible();
  await shot(page, 'check-in');
  await page.getByRole('button', { name: 'Check in' }).click();
  await expect(page.getByText('Checked in at 08:00 by GPS')).toBeVisible();
  await expect(page.getByText('Since 08:00 at Head office')).toBeVisible();
  await expect(page.getByText(/^0:00:\d\d$/)).toBeVisible();
  await expect(director.getByLabel(/^Present: 1,/)).toBeVisible();
  await shot(page, 'home');
  await shot(director, 'dashboard');

  // The access token has expired by now, and is renewed unseen.
  server.clock.advance(9 * HOUR + 5 * MINUTE);
  await page.getByRole('button', { name: 'Check out' }).click();
  await expect(page.getByText('You are at Head office')).toBeVisible();
  await page.getByRole('button', { name: 'Check out' }).click();
  await expect(page.getByText('Checked out at 17:05 by GPS')).toBeVisible();

  await page.getByRole('button', { name: 'Attendance history' }).click();
  await expect(page.getByText('08:00–17:05')).toBeVisible();
  await expect(page.getByLabel('Hours worked: 9:05')).toBeVisible();
  await shot(page, 'history');
});

test('the screen says why the button is off, until the person arrives', async ({
  company,
  signIn,
}) => {
  const page = await signIn(await company.hire(), { path: '/check-in' });
  const checkIn = button(page, 'Check in');
  await expect(page.getByText('Location permission is needed')).toBeVisible();
  await expect(checkIn).toBeDisabled();
  await shot(page, 'check-in-denied');

  // For one search, the device looks and finds nothing.
  await page.clock.install();
  await page.evaluate(() => {
    navigator.geolocation.watchPosition = () => {
      delete navigator.geolocation.watchPosition;
      return 0;
    };
  });
  await press(page, 'Retry');
  await expect(page.getByText('Finding your position…')).toBeVisible();
  await page.clock.fastForward(15 * SECOND);
  await expect(page.getByText('Move outdoors or near a window, and try again.')).toBeVisible();
  await expect(checkIn).toBeDisabled();
  await shot(page, 'check-in-no-fix');

  await moveTo(page, fixAt(20, 150));
  await press(page, 'Retry');
  await expect(page.getByText('Location too imprecise, move outdoors')).toBeVisible();
  await expect(checkIn).toBeDisabled();

  await moveTo(page, fixAt(20));
  await expect(checkIn).toBeEnabled();
});

test('a browser is sent to the phone app where the company says so', async ({
  company,
  signIn,
}) => {
  const page = await signIn(await company.hire(), { path: '/check-in', position: fixAt(20) });
  await expect(page.getByText('You are at Head office')).toBeVisible();

  await company.hr.call('PATCH /company', { body: { browserCheckIn: false } });

  await expect(page.getByText('Use the phone app')).toBeVisible();
});

test('a check-in with no signal is never queued, and fills in a correction', async ({
  server,
  company,
  signIn,
}) => {
  const person = await company.hire();
  await givePattern(company, person);
  const page = await signIn(person, { position: fixAt(20) });
  await page.getByRole('button', { name: 'Check in' }).click();
  await expect(page.getByText('You are at Head office')).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Check in' }).click();
  await expect(page.getByRole('alert')).toContainText('You are not checked in');
  await shot(page, 'check-in-offline');

  server.clock.advance(20 * MINUTE);
  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Request correction' }).click();
  await expect(page.getByLabel('In at')).toHaveValue('08:00');
  expect((await person.call('GET /attendance/status')).records).toEqual([]);
  await shot(page, 'correction-unverified');
  await press(page, 'Send for approval');
  await expect(page.getByText('Sent for approval')).toBeVisible();

  const [request] = (await company.hr.call('GET /approvals')).items;
  await company.hr.call('POST /approvals/:id/approve', { params: request });
  expect((await dayOf(person, 12)).records).toMatchObject([{ late: false, flags: ['unverified'] }]);
});

test('before the next night, Check in comes first and Check out stays', async ({
  server,
  company,
  signIn,
}) => {
  const person = await company.hire();
  await givePattern(company, person, '22:00-06:00');
  await punchClock(server.clock).checkIn(person, '12 21:55');
  server.clock.set(at('13 21:55'));
  const page = await signIn(person, { position: fixAt(20) });
  await expect(page.getByRole('button', { name: 'Check out' })).toBeVisible();
  await shot(page, 'home-replaceable');

  await page.getByRole('button', { name: 'Check in' }).click();
  await expect(page.getByText(/closes that record as "Missing check-out"/)).toBeVisible();
  await page.getByRole('button', { name: 'Check in' }).click();
  await expect(page.getByText('Since 21:55 at Head office')).toBeVisible();
  expect((await dayOf(person, 12)).records[0].flags).toEqual(['missing_check_out']);

  // Fixed hours are in no calendar of published shifts, and their list has nothing to press.
  await press(page, /^Today’s shift/);
  await expect(page.getByRole('heading', { name: 'Thursday 14 January' })).toBeVisible();
  await expectAccessible(page);
});

test('a retry after a lost reply or a timeout is the same check-in', async ({
  company,
  openApp,
}) => {
  const person = await company.hire();
  const page = await openApp({ position: fixAt(20) });
  // With no socket, nothing else tells the app that the first attempt arrived.
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.goto('/check-in');
  await submitSignInForm(page, person.credentials);
  const loseReply = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route('**/api/attendance/check-in', loseReply, { times: 1 });

  await page.getByRole('button', { name: 'Check in' }).click();
  await moveTo(page, fixAt(30));
  await expect(page.getByText('30 m', { exact: true })).toBeVisible();

  // The next one is never answered. No clock moves a request's timeout, so it is cut short.
  await page.route('**/api/attendance/check-in', () => {}, { times: 1 });
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (this.timeout === 15_000 && body?.includes('accuracyM')) {
        this.timeout = 1000;
        XMLHttpRequest.prototype.send = send;
      }
      send.call(this, body);
    };
  });
  await press(page, 'Retry');
  await expect(page.getByText(/^Your check-in is not confirmed.*Try again/)).toBeVisible();
  await shot(page, 'check-in-timeout');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await press(page, 'Retry');

  await expect(page.getByText('Checked in at 08:00 by GPS')).toBeVisible();
  expect((await person.call('GET /attendance/status')).records).toHaveLength(1);
});

test('HR clears a blocked mock location, and the day says so', async ({ company, signIn }) => {
  const person = await company.hire({ fullName: 'Bao Le', attendanceExempt: true });
  await person.refusal('POST /attendance/check-in', { body: { ...fixAt(20), mock: true } });
  const page = await signIn(company.hr, { path: '/attendance/exceptions' });
  const row = page.getByRole('checkbox', { name: /Bao Le/ });
  await expect(page.getByText('Mock location blocked')).toBeVisible();
  await expect(page.getByText(/First attempt at 08:00/)).toBeVisible();
  await row.click();
  await shot(page, 'exceptions-mock');
  await page.getByRole('button', { name: 'Clear as it is' }).click();
  await press(page, 'Clear');
  await expect(page.getByText('Nothing to look at')).toBeVisible();

  await page.goto(`/attendance/day?userId=${person.id}`);
  await expect(page.getByText('Cleared by Hana Reyes')).toBeVisible();
  await expect(page.getByText('Exempt from attendance')).toBeVisible();
  await shot(page, 'day-mock');
});
