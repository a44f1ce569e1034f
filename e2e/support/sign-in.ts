import { randomUUID } from 'node:crypto';
import { expect, request, type Page } from '@playwright/test';
import { omit } from 'es-toolkit';

export interface Credentials {
  companyCode: string;
  login: string;
  password: string;
}

/** Signs in through the API, and returns what the app would have left in the browser. */
export async function signedInStorage(origin: string, credentials: Credentials) {
  const api = await request.newContext({ baseURL: origin });
  const device = { id: randomUUID(), name: 'Browser', platform: 'web' };
  const reply = await api.post('/api/auth/login', {
    data: { ...credentials, device, cookie: true },
  });
  await expect(reply).toBeOK();
  const account = omit(await reply.json(), ['accessToken']);
  const { cookies } = await api.storageState();
  await api.dispose();

  const session = { account, clockSkew: Date.parse(account.serverTime) - Date.now() };
  const localStorage = [
    { name: 'session', value: JSON.stringify(session) },
    { name: 'holds-credential', value: 'yes' },
  ];
  return { cookies, origins: [{ origin, localStorage }] };
}

/** Fills in the real form. It does not wait, so the test can expect a refusal too. */
export async function submitSignInForm(page: Page, credentials: Credentials) {
  await page.getByLabel('Company code', { exact: true }).fill(credentials.companyCode);
  await page.getByLabel('ID or e-mail', { exact: true }).fill(credentials.login);
  await page.getByLabel('Password', { exact: true }).fill(credentials.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}
