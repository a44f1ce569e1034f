import { expect, test } from './support';

test('the bell on Home counts what is unread, as it arrives', async ({ company, signIn }) => {
  const worker = await company.hire();
  const body = { kind: 'recognition', honoreeId: worker.id, recognitionTitle: 'Star' };
  await company.hr.call('POST /posts', { body });
  const page = await signIn(worker);
  const bell = page.getByRole('button', { name: /^Notifications/ });
  await expect(bell).toHaveText('1');

  await company.hr.call('POST /posts', { body });
  await expect(bell).toHaveText('2');
  await bell.click();
  await expect(page.getByRole('button', { name: /^Unread, Hana Reyes honoured you/ })).toHaveCount(
    2,
  );
  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await expect(page.getByRole('button', { name: /^Hana Reyes honoured you/ })).toHaveCount(2);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(bell).toHaveText('');
});

test('pressing a system notification opens its subject and reads it', async ({
  company,
  signIn,
}) => {
  const worker = await company.hire();
  const page = await signIn(worker);
  const bell = page.getByRole('button', { name: /^Notifications/ });
  await expect(bell).toBeVisible();
  // A browser in the background, whose person presses whatever it shows.
  await page.evaluate(() => {
    document.hasFocus = () => false;
    window.Notification = class {
      static permission = 'granted';
      set onclick(press) {
        setTimeout(press);
      }
      close() {}
    };
  });

  // Again until the socket is up, which nothing on the screen tells.
  const body = { kind: 'recognition', honoreeId: worker.id, recognitionTitle: 'Star' };
  await expect(async () => {
    await company.hr.call('POST /posts', { body });
    await expect(page).toHaveURL(/\/posts\//, { timeout: 5000 });
  }).toPass();
  await expect
    .poll(async () => (await worker.call('GET /notifications')).items.some(({ read }) => read))
    .toBe(true);
});
