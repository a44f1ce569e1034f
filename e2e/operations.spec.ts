import { recentCrashes } from '../server/src/modules/operations/index';
import { expect, shot, test } from './support';

test('an app that is too old says so, and carries on signed in once it is updated', async ({
  server,
  company,
  signIn,
}) => {
  const page = await signIn(company.hr);
  await expect(page.getByText('Hana').first()).toBeVisible();

  const { limits } = server.services;
  const usual = limits.oldestAppVersion;
  limits.oldestAppVersion = '99.0.0';
  await company.hr.call('PATCH /company', { body: { name: 'Renamed' } });
  await expect(page.getByText('Update AllOne')).toBeVisible();
  await shot(page, 'update');

  limits.oldestAppVersion = usual;
  await page.getByRole('button', { name: 'Update now' }).click();
  await expect(page.getByText('Hana').first()).toBeVisible();
});

test('a crash while offline is reported later, and the page can reach no other server', async ({
  server,
  company,
  signIn,
  pageErrors,
}) => {
  const page = await signIn(company.hr);
  await expect(page.getByText('Hana').first()).toBeVisible();

  await page.context().setOffline(true);
  await page.evaluate(() => {
    void Promise.reject(new TypeError('Nothing is not a function'));
    // A script that could not be fetched is no crash, and must not take its place.
    void Promise.reject(Object.assign(new Error('Loading failed'), { name: 'AsyncRequireError' }));
  });
  await expect.poll(() => pageErrors.map(String)).toEqual(['TypeError: Nothing is not a function']);
  pageErrors.shift();
  await page.context().setOffline(false);

  const scope = server.services.unattended(await server.services.companies.withCode(company.code));
  await expect
    .poll(() => recentCrashes(scope))
    .toMatchObject([
      { userId: company.hr.id, platform: 'web', message: 'TypeError: Nothing is not a function' },
    ]);

  // The same server under another name is another origin.
  const elsewhere = server.url.replace('127.0.0.1', 'localhost');
  const blocked = await page.evaluate(async (url) => {
    const directives = [];
    addEventListener('securitypolicyviolation', (event) =>
      directives.push(event.violatedDirective),
    );
    document.body.append(Object.assign(document.createElement('script'), { text: 'ran = true' }));
    await fetch(`${url}/healthz`, { mode: 'no-cors' }).catch(() => {});
    await WebAssembly.compile(new Uint8Array([0, 97, 115, 109, 1, 0, 0, 0]));
    await new Promise((resolve) => setTimeout(resolve));
    return directives;
  }, elsewhere);
  expect(blocked).toEqual(['script-src-elem', 'connect-src']);
  await page.close();
  for (const { message } of pageErrors.splice(0)) expect(message).toMatch(/inline script|healthz/);
});
