import { metresBetween } from '@allone/domain/sites';
import { addOffice, expect, OFFICE, shot, test } from './support';

test('HR makes a site from their position, moves it and removes it', async ({
  company,
  signIn,
}) => {
  const savedSites = async () => (await company.hr.call('GET /sites')).items;
  const page = await signIn(company.hr, { path: '/more', position: OFFICE });
  await expect(page.getByText('Hana Reyes')).toBeVisible();
  await shot(page, 'more');
  await page.getByRole('button', { name: 'Sites' }).click();
  await page.getByRole('button', { name: 'Add site' }).first().click();

  await page.getByLabel('Name', { exact: true }).fill('Warehouse');
  await page.getByLabel('Radius').fill('20');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Use a whole number from 50 to 1,000')).toBeVisible();
  await expect(page.getByText('Required')).toHaveCount(2);

  await page.getByLabel('Radius').fill('150');
  await page.getByRole('button', { name: 'Use my position' }).click();
  await expect(page.getByLabel('Latitude')).toHaveValue(String(OFFICE.lat));
  await page.getByRole('button', { name: 'Add a network by name' }).click();
  await page.getByLabel('Network name', { exact: true }).fill('Dock-2G');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('button', { name: /^Add my current address/ }).click();
  await page.getByRole('button', { name: 'Add an access point by BSSID' }).click();
  const bssid = page.getByLabel('BSSID', { exact: true });
  await bssid.fill('3C-84-6A-0B-1F');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await expect(page.getByText(/^Use a BSSID such as/)).toBeVisible();
  await expect(bssid).toHaveValue('3C-84-6A-0B-1F');
  await shot(page, 'site-bssid');
  await bssid.fill('3C-84-6A-0B-1F-E2');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('switch', { name: /^Require this evidence/ }).click();
  await shot(page, 'site');
  await page.getByRole('button', { name: 'Save' }).click();

  const row = page.getByRole('button', { name: /^Warehouse/ });
  await expect(row).toContainText('150 m radius · 1 Wi-Fi network');
  expect(await savedSites()).toMatchObject([
    {
      ...OFFICE,
      radiusM: 150,
      wifiNames: ['Dock-2G'],
      accessPoints: ['3c:84:6a:0b:1f:e2'],
      addressRanges: ['127.0.0.1'],
      requireNetwork: true,
    },
  ]);

  await row.click();
  await page.getByRole('img', { name: /^Map/ }).click({ position: { x: 60, y: 40 } });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(row).toBeVisible();
  const [moved] = await savedSites();
  expect(moved.lat).toBeGreaterThan(OFFICE.lat);
  expect(moved.lng).toBeLessThan(OFFICE.lng);
  expect(metresBetween(moved, OFFICE)).toBeLessThan(300);

  await row.click();
  await page.getByRole('button', { name: 'Remove site' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByText('No sites yet')).toBeVisible();
  expect(await savedSites()).toEqual([]);
});

test('choosing another site asks before typed text is lost', async ({ company, signIn }) => {
  await addOffice(company);
  await addOffice(company, { name: 'Shop' });
  const page = await signIn(company.hr, { path: '/sites', desktop: true });
  const name = page.getByRole('textbox', { name: 'Name', exact: true });
  await page.getByRole('button', { name: /^Shop/ }).click();

  await name.fill('Corner shop');
  await page.getByRole('button', { name: /^Head office/ }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(name).toHaveValue('Corner shop');

  await page.getByRole('button', { name: /^Head office/ }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(name).toHaveValue('Head office');
});

test('a link to the sites opens only once the role allows it', async ({ company, signIn }) => {
  const person = await company.hire();
  const page = await signIn(person, { path: '/sites' });
  await expect(page.getByText('Not available to you')).toBeVisible();

  await company.hr.call('PATCH /users/:id', {
    params: { id: person.id },
    body: { role: 'hr_admin' },
  });

  await expect(page.getByText('No sites yet')).toBeVisible();
});
