import { giveShift } from '../server/src/testing/shifts';
import { expect, shot, test } from './support';

test('7. Full shift', async ({ company, signIn }) => {
  const approved = [await company.hire(), await company.hire()];
  await giveShift(company, approved, '2027-01-14', '09:00-13:00', { name: 'Counter', capacity: 2 });

  const page = await signIn(await company.hire(), { path: '/shifts' });

  const slot = page.getByRole('group').filter({ hasText: 'Counter' });
  await expect(slot.getByRole('button', { name: 'Register' })).toBeDisabled();
  await expect(slot).toContainText('Shift full');
  await shot(page, 'shift-full');
});
