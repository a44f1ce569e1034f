import { metresBetween } from '@allone/domain/sites';
import { addOffice, expect, OFFICE, shot, test } from './support';
import { button, field, press } from './support/controls';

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

  await field(page, 'Name').fill('Warehouse');
  await page.getByLabel('Radius').fill('20');
  await press(page, 'Save');
  await expect(page.getByText('Use a whole number from 50 to 1,000')).toBeVisible();
  await expect(page.getByText('Required')).toHaveCount(2);

  await page.getByLabel('Radius').fill('150');
  await press(page, 'Use my position');
  await expect(page.getByLabel('Latitude')).toHaveValue(String(OFFICE.lat));
  await page.getByRole('button', { name: 'Add a network by name' }).click();
  await field(page, 'Network name').fill('Dock-2G');
  await press(page, 'Add');
  await press(page, /^Add my current address/);
  await page.getByRole('button', { name: 'Add an access point by BSSID' }).click();
  const bssid = field(page, 'BSSID');
  await bssid.fill('3C-84-6A-0B-1F');
  await press(page, 'Add');
  await expect(page.getByText(/^Use a BSSID such as/)).toBeVisible();
  await expect(bssid).toHaveValue('3C-84-6A-0B-1F');
  await shot(page, 'site-bssid');
  await bssid.fill('3C-84-6A-0B-1F-E2');
  await press(page, 'Add');
  await page.getByRole('switch', { name: /^Require this evidence/ }).click();
  await shot(page, 'site');
  await press(page, 'Save');

  const row = button(page, /^Warehouse/);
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
  await press(page, 'Save');
  await expect(row).toBeVisible();
  const [moved] = await savedSites();
  expect(moved.lat).toBeGreaterThan(OFFICE.lat);
  expect(moved.lng).toBeLessThan(OFFICE.lng);
  expect(metresBetween(moved, OFFICE)).toBeLessThan(300);

  await row.click();
  await page.getByRole('button', { name: 'Remove site' }).click();
  await press(page, 'Remove');
  await expect(page.getByText('No sites yet')).toBeVisible();
  expect(await savedSites()).toEqual([]);
});

test('choosing another site asks before typed text is lost', async ({ company, signIn }) => {
  await addOffice(company);
  await addOffice(company, { name: 'Shop' });
  const page = await signIn(company.hr, { path: '/sites', desktop: true });
  const name = page.getByRole('textbox', { name: 'Name', exact: true });
  await press(page, /^Shop/);

  await name.fill('Corner shop');
  await press(page, /^Head office/);
  await press(page, 'Keep editing');
  await expect(name).toHaveValue('Corner shop');

  await press(page, /^Head office/);
  await press(page, 'Discard');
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
