import { expect, test } from 'vitest';
import { addOffice, fixAt, OFFICE, setUp } from '#testing/vitest';

test('Wi-Fi names are stored as phones report them, and unknown ones are refused', async () => {
  const { company, hr } = await setUp();
  const site = await addOffice(company, { wifiNames: ['"Staff"', 'Staff', 'staff'] });
  expect(site.wifiNames).toEqual(['Staff', 'staff']);

  for (const name of ['', '<unknown ssid>', 'Wi-Fi']) {
    const request = { params: { id: site.id }, body: { wifiNames: [name] } };
    expect((await hr.refusal('PATCH /sites/:id', request)).fields).toHaveProperty(['wifiNames.0']);
  }
});

test('an edit changes only the fields that it names', async () => {
  const { company, hr } = await setUp();
  const site = await addOffice(company);
  const params = { id: site.id };
  await hr.call('PATCH /sites/:id', { params, body: { radiusM: 1000 } });
  expect(await hr.call('GET /sites/:id', { params })).toEqual({ ...site, radiusM: 1000 });
});

test.for(['employee', 'manager', 'leadership'])('%s sees sites and cannot edit', async (role) => {
  const { company } = await setUp();
  const site = await addOffice(company);
  const person = await company.hire({ role });
  const request = { params: { id: site.id }, body: { name: 'Mine', ...OFFICE, radiusM: 100 } };
  expect((await person.call('GET /sites')).items).toEqual([site]);
  for (const route of ['POST /sites', 'PATCH /sites/:id', 'DELETE /sites/:id']) {
    expect((await person.refusal(route, request)).status).toBe(403);
  }
});

test('a removed site takes no punch, and stays in the history', async () => {
  const { company, hr } = await setUp();
  const site = await addOffice(company);
  await hr.call('POST /attendance/check-in', { body: fixAt(0) });
  await hr.call('DELETE /sites/:id', { params: { id: site.id } });
  expect((await hr.refusal('POST /attendance/check-out', { body: fixAt(0) })).code).toBe(
    'no_sites',
  );
  expect((await hr.call('GET /attendance/records')).items).toMatchObject([{ siteName: site.name }]);
});
