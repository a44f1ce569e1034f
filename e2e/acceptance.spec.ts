// The specification's acceptance checks, by their numbers and names.
import { addOffice, expect, fixAt, shot, submitSignInForm, test } from './support';

test('1. Disabled account', async ({ company, openApp }) => {
  const person = await company.hire();
  await company.hr.call('PATCH /users/:id', {
    params: { id: person.id },
    body: { status: 'disabled' },
  });
  const page = await openApp();
  const calls: string[] = [];
  page.on('request', (request) => calls.push(new URL(request.url()).pathname));

  await submitSignInForm(page, person.credentials);

  await expect(page.getByRole('alert')).toHaveText('Account disabled');
  expect(calls.filter((path) => path.startsWith('/api/'))).toEqual(['/api/auth/login']);
  await shot(page, 'sign-in');
});

test('2. Suspended contract', async ({ company, openApp }) => {
  const person = await company.hire();
  await company.suspend();
  const page = await openApp();

  await submitSignInForm(page, person.credentials);

  await expect(page.getByRole('alert')).toHaveText("Your company's service is inactive");
});

test('3. Outside the site', async ({ company, signIn }) => {
  await company.hr.call('PATCH /company', { body: { browserCheckIn: true } });
  await addOffice(company, { radiusM: 100 });
  const page = await signIn(await company.hire(), { position: fixAt(300) });

  await page.getByRole('button', { name: 'Check in' }).click();

  await expect(page.getByText('You are 300 m from Head office')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Check in' })).toBeDisabled();
  await shot(page, 'check-in-too-far');
});
