import { expect, fixAt, moveTo, shot, test } from '.';

test('each person gets a signed-in browser of their own', async ({
  company,
  signIn,
  signInWithForm,
}) => {
  const lan = await signIn(await company.hire({ fullName: 'Lan' }));
  const minh = await signInWithForm(await company.hire({ fullName: 'Minh' }), { desktop: true });
  await lan.reload();

  await expect(lan.getByText(/Lan/).first()).toBeVisible();
  await expect(minh.getByText(/Minh/).first()).toBeVisible();
  await shot(lan, 'home');
});

test('a page can be moved, and its uncaught errors are collected', async ({
  openApp,
  pageErrors,
}) => {
  const page = await openApp();
  await moveTo(page, fixAt(50));
  const latitude = await page.evaluate(
    () =>
      new Promise((found) =>
        navigator.geolocation.getCurrentPosition((fix) => found(fix.coords.latitude)),
      ),
  );
  expect(latitude).toBe(fixAt(50).lat);

  await page.evaluate(() => setTimeout(() => JSON.parse('{')));
  await expect.poll(() => pageErrors.pop()?.name).toBe('SyntaxError');
});
