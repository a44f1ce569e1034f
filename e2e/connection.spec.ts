import { SECOND } from '@allone/domain/calendar';
import { addOffice, expect, fixAt, shot, test } from './support';
import { press } from './support/controls';
import { savedOnDevice } from './support/storage';

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a reload while offline shows the saved Home under the banner', async ({
    company,
    signIn,
  }) => {
    await addOffice(company);
    const person = await company.hire();
    await person.call('POST /attendance/check-in', { body: fixAt(20) });
    const page = await signIn(person);
    await page.evaluate(() => navigator.serviceWorker.ready);
    await expect.poll(() => savedOnDevice(page)).toContain('checkInAt');

    await page.context().setOffline(true);
    await page.reload();
    await expect(page.getByText(/^Offline/)).toBeVisible();
    await expect(page.getByText('Since 08:00 at Head office')).toBeVisible();
    await shot(page, 'home-offline');

    await person.call('POST /attendance/check-out', { body: fixAt(20) });
    await page.context().setOffline(false);
    await expect(page.getByText('Checked out')).toBeVisible();
    await expect(page.getByText(/^Offline/)).toBeHidden();
  });
});

test('a slow call times out and offers a retry', async ({ company, signIn }) => {
  const page = await signIn(company.hr);
  await expect(page.getByText('Not checked in')).toBeVisible();
  await page.route('**/api/attendance/month*', () => undefined);

  await page.getByRole('button', { name: 'Attendance history' }).click();
  await expect(page.getByText('The server took too long')).toBeVisible({ timeout: 45 * SECOND });
  await shot(page, 'timeout');

  await page.unrouteAll();
  await press(page, 'Retry');
  await expect(page.getByText('No attendance in January 2027')).toBeVisible();
});

test('the dashboard says how old it is in a gap, then catches up', async ({ company, signIn }) => {
  await addOffice(company);
  const [lan, minh] = [await company.hire(), await company.hire()];
  const page = await signIn(company.hr, { path: '/dashboard' });
  await expect(page.getByText('Live', { exact: true })).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText('As of 08:00')).toBeVisible();
  await lan.call('POST /attendance/check-in', { body: fixAt(20) });
  await page.context().setOffline(false);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await expect(page.getByLabel(/^Present: 1,/)).toBeVisible();

  await minh.call('POST /attendance/check-in', { body: fixAt(20) });
  await expect(page.getByLabel(/^Present: 2,/)).toBeVisible();
});
