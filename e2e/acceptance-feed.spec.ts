import { expect, shot, test } from './support';

test('10. Recognition post', async ({ company, signIn }) => {
  const employee = await signIn(await company.hire({ fullName: 'Nguyễn Minh Đức' }), {
    path: '/feed',
  });
  await employee.getByRole('button', { name: 'Compose' }).click();
  await expect(employee.getByRole('textbox', { name: 'Text' })).toBeVisible();
  await expect(employee.getByText('Recognition')).toHaveCount(0);
  await employee.getByRole('button', { name: 'Back' }).click();

  const manager = await signIn(await company.hire({ role: 'manager' }), { path: '/feed' });
  await manager.getByRole('button', { name: 'Compose' }).click();
  await manager.getByRole('tab', { name: 'Recognition' }).click();
  await manager.getByRole('button', { name: /^Who/ }).click();
  await manager.getByRole('dialog').getByText('Nguyễn Minh Đức').click();
  await manager.getByRole('textbox', { name: 'Title' }).fill('Star of the month');
  await shot(manager, 'recognition');
  await manager.getByRole('button', { name: 'Post', exact: true }).click();

  await expect(employee.getByRole('article')).toContainText(/Recognition.*Star of the month.*Đức/);
});
