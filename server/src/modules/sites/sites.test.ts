import { omit } from 'es-toolkit';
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

test('access points and addresses are checked, and a site can require only what it lists', async () => {
  const { company, hr } = await setUp();
  const { id } = await addOffice(company);
  const edit = (body) => ['PATCH /sites/:id', { params: { id }, body }];

  for (const [body, field] of [
    [{ accessPoints: ['02:00:00:00:00:00'] }, 'accessPoints.0'],
    [{ accessPoints: ['the lobby'] }, 'accessPoints.0'],
    [{ addressRanges: ['203.0.113.0/33'] }, 'addressRanges.0'],
    [{ requireNetwork: true }, 'requireNetwork'],
  ]) {
    expect((await hr.refusal(...edit(body))).fields).toHaveProperty([field]);
  }
  const accessPoints = ['3C-84-6A-0B-1F-E2', '3c:84:6a:b:1f:e2'];
  expect(await hr.call(...edit({ accessPoints, requireNetwork: true }))).toMatchObject({
    accessPoints: ['3c:84:6a:0b:1f:e2'],
    requireNetwork: true,
  });
  expect(await hr.call('GET /sites/my-address')).toEqual({ address: '127.0.0.1' });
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
  const withoutSecrets = omit(site, ['accessPoints', 'addressRanges']);
  expect((await person.call('GET /sites')).items).toEqual([withoutSecrets]);
  expect(await person.call('GET /sites/:id', { params: request.params })).toEqual(withoutSecrets);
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
