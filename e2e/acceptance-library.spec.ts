import { imageFile, upload } from '../server/src/testing/files';
import { expect, test } from './support';

test('11. Reading progress', async ({ company, signIn }) => {
  const pageUrls = Array(20).fill(await upload(company.hr, await imageFile()));
  await company.hr.call('POST /books', { body: { title: 'Handbook', pageUrls } });
  const reader = await company.hire();
  const phone = await signIn(reader, { path: '/library' });
  const book = phone.getByRole('button', { name: /^Handbook/ });

  await book.click();
  for (let page = 1; page < 12; page++) await phone.getByRole('button', { name: 'Next' }).click();
  await phone.getByRole('button', { name: 'Back' }).click();
  await book.click();
  await expect(phone.getByRole('img', { name: 'Page 12 of 20' })).toBeVisible();

  await expect
    .poll(async () => (await reader.call('GET /books')).items[0].progress?.lastPage)
    .toBe(12);
  const desktop = await signIn(reader, { path: '/library', desktop: true });
  await desktop.getByRole('button', { name: /^Handbook/ }).click();
  await expect(desktop.getByRole('img', { name: 'Page 12 of 20' })).toBeVisible();
});
