import { expect, test } from './support';
import { expectAccessibleDialog } from './support/axe';
import { button, press } from './support/controls';
import { followNotification } from './support/notifications';

test('the bell on Home counts what is unread, as it arrives', async ({ company, signIn }) => {
  const worker = await company.hire();
  const body = { kind: 'recognition', honoreeId: worker.id, recognitionTitle: 'Star' };
  await company.hr.call('POST /posts', { body });
  const page = await signIn(worker);
  const bell = button(page, /^Notifications/);
  await expect(bell).toHaveText('1');

  await company.hr.call('POST /posts', { body });
  await expect(bell).toHaveText('2');
  await bell.click();
  await expect(button(page, /^Unread, Hana Reyes honoured you/)).toHaveCount(2);
  await press(page, 'Mark all as read');
  await expect(button(page, /^Hana Reyes honoured you/)).toHaveCount(2);
  await press(page, 'Back');
  await expect(bell).toHaveText('');
});

test('pressing a system notification drops an open question, opens its subject and reads it', async ({
  company,
  signIn,
}) => {
  const worker = await company.hire();
  const page = await signIn(worker, { path: '/more' });
  await press(page, 'Sign out');
  await expectAccessibleDialog(page);

  await followNotification(page, company.hr, worker);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect
    .poll(async () => (await worker.call('GET /notifications')).items.some(({ read }) => read))
    .toBe(true);
});
