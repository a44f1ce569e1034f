import { imageFile } from '../server/src/testing/files';
import { expect, shot, test } from './support';
import { button, field, press } from './support/controls';
import { chooseFiles } from './support/files';

test('HR takes somebody on, moves them and lets their manager go', async ({
  server,
  company,
  signIn,
}) => {
  test.slow();
  const boss = await company.hire({
    fullName: 'Lina Okafor',
    role: 'manager',
    email: 'lina@acme.example',
  });
  const page = await signIn(company.hr, { path: '/departments' });
  await press(page, 'Add a department');
  await field(page, 'Name').fill('Stores');
  await press(page, 'Save');
  await expect(button(page, /Stores/)).toContainText('0 people');
  await shot(page, 'departments');

  await page.goto('/users');
  await press(page, 'Add a person');
  await field(page, 'Full name').fill('Nguyễn Minh Đức');
  await field(page, 'E-mail').fill('lina@acme.example');
  await press(page, /^Manager:/);
  await page.getByRole('radio', { name: /Lina Okafor/ }).click();
  await press(page, 'Create account');
  await expect(page.getByText('Lina Okafor already has lina@acme.example')).toBeVisible();
  await shot(page, 'user-new');
  await field(page, 'E-mail').fill('duc@acme.example');
  await press(page, 'Create account');
  await expect(page.getByText('This password is shown only now')).toBeVisible();
  await shot(page, 'slip');
  await press(page, 'Done');

  await button(page, /Nguyễn Minh Đức/).waitFor();
  await shot(page, 'users');
  await press(page, /Nguyễn Minh Đức/);
  await press(page, /^Department:/);
  await page.getByRole('radio', { name: 'Stores' }).click();
  await press(page, 'Save');
  await expect(button(page, /Nguyễn Minh Đức/)).toContainText('Stores');

  await press(page, /Lina Okafor/);
  await press(page, 'Reset password');
  await press(page, 'Reset');
  const password = await page
    .getByRole('dialog')
    .getByText(/^[a-zA-Z2-9]{12}$/)
    .textContent();
  await server.client().call('POST /auth/login', { body: { ...boss.credentials, password } });
  await press(page, 'Done');

  await press(page, 'Disable account');
  await press(page, 'Disable');
  await expect(page.getByRole('heading', { name: 'Direct reports' })).toBeVisible();
  await shot(page, 'hand-over');
  await press(page, 'Choose who takes over');
  await page.getByRole('radio', { name: /Hana Reyes/ }).click();
  await press(page, 'Hand over');
  await expect(page.getByText('Nothing is left to hand over')).toBeVisible();
  await press(page, 'Done');
  await expect(page.getByRole('button', { name: 'Re-enable account' })).toBeVisible();
  await shot(page, 'user');

  await page.goto('/audit');
  await expect(page.getByText('Manager: Lina Okafor → Hana Reyes')).toBeVisible();
  await shot(page, 'audit');
  await press(page, 'What');
  await page.getByRole('radio', { name: 'User updated' }).click();
  await expect(page.getByText('Department: General → Stores')).toBeVisible();
  await expect(page.getByText('User disabled: Lina Okafor')).toHaveCount(0);

  await page.goto('/settings');
  await field(page, 'Name').fill('Acme Foods');
  await shot(page, 'settings');
  await press(page, 'Save');
  await expect(page.getByText('Acme Foods')).toBeVisible();
});

test('an employee sets a photo, signs a lost phone out and looks colleagues up', async ({
  company,
  signIn,
}) => {
  test.slow();
  const boss = await company.hire({
    fullName: 'Lina Okafor',
    jobTitle: 'Head of sales',
    phone: '+1 202 555 0102',
    email: 'lina@acme.example',
    managerId: company.hr.id,
  });
  const ann = await company.hire({ fullName: 'Ann Lee', managerId: boss.id });
  await company.hire({ fullName: 'Bo Berg', managerId: boss.id });
  const page = await signIn(ann, { path: '/more' });

  await press(page, /open your profile/);
  await press(page, 'Photo');
  await chooseFiles(button(page, 'Choose a photo'), [await imageFile()]);
  await expect(page.getByRole('button', { name: 'Photo' }).locator('img')).toBeVisible();
  await field(page, 'Phone').fill('0900 111');
  await page.route('**/api/media?*', (route) => route.abort(), { times: 1 });
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await shot(page, 'profile');
  await press(page, 'Save');
  await expect(button(page, /open your profile/).locator('img')).toBeVisible();
  expect((await ann.call('GET /me')).user.phone).toBe('0900 111');
  await shot(page, 'more');

  await press(page, 'Signed-in devices');
  await expect(page.getByText('Test phone')).toBeVisible();
  await shot(page, 'devices');
  await press(page, 'Sign out');
  await press(page.getByRole('dialog'), 'Sign out');
  await expect(page.getByText('Test phone')).toHaveCount(0);
  expect((await ann.refusal('GET /me')).status).toBe(401);

  await page.goto('/people');
  await press(page, /Lina Okafor/);
  await expect(button(page, /\+1 202 555 0102/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Manage account' })).toHaveCount(0);
  await shot(page, 'person');
  await press(page, 'See in the org chart');
  await expect(button(page, /^Hana Reyes.*1 direct report$/)).toBeVisible();
  await shot(page, 'org-chart');
  await press(page, /^Bo Berg.*0 direct reports/);
  await expect(page.getByRole('heading', { name: 'Bo Berg' })).toBeVisible();
  await press(page, 'Message');
  await expect(page).toHaveURL(/\/chat\/[0-9a-f-]{36}$/);

  await page.goto('/users');
  await expect(page.getByText('Your role does not include this')).toBeVisible();
});
