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
