import { expect, test } from 'vitest';
import { upload } from '#testing/files';
import { setUp } from '#testing/vitest';

const namesIn = ({ items }) => items.map(({ fullName }) => fullName);

test('search ignores case and accents, follows edits, and narrows with the filters', async () => {
  const { company, hr } = await setUp();
  const stores = await hr.call('POST /departments', { body: { name: 'Stores' } });
  const boss = await company.hire({ fullName: 'Lê Đức', role: 'manager', employeeCode: '0042' });
  const cook = await company.hire({ fullName: 'Ana Duce', jobTitle: 'Cook', managerId: boss.id });
  await company.hire({
    fullName: 'Zed',
    email: 'z.q@x.example',
    departmentId: stores.id,
    managerId: cook.id,
  });
  await hr.call('POST /users', { body: { fullName: 'Ducky Left', status: 'disabled' } });
  const find = async (query, as = boss) => namesIn(await as.call('GET /users', { query }));

  expect(await find({ search: 'duc' })).toEqual(['Ana Duce', 'Lê Đức']);
  expect(await find({ search: 'duc' }, hr)).toEqual(['Ana Duce', 'Ducky Left', 'Lê Đức']);
  expect(await find({ search: 'DUC', role: 'manager' })).toEqual(['Lê Đức']);
  expect(await find({ search: '42 le' })).toEqual(['Lê Đức']);
  expect(await find({ search: 'z.q@x.example' })).toEqual(['Zed']);
  expect(await find({ departmentId: stores.id })).toEqual(['Zed']);
  expect(await find({ from: 'L' })).toEqual(['Lê Đức', 'Zed']);
  expect(await find({ team: true })).toEqual(['Ana Duce', 'Lê Đức', 'Zed']);
  expect(await find({ status: 'disabled' })).not.toContain('Ducky Left');

  await hr.call('PATCH /users/:id', { params: { id: cook.id }, body: { jobTitle: 'Chef' } });
  expect([await find({ search: 'cook' }), await find({ search: 'chef' })]).toEqual([
    [],
    ['Ana Duce'],
  ]);
  expect(await boss.call('GET /users/summary')).toEqual({
    headcount: 4,
    byDepartment: { [hr.departmentId]: 3, [stores.id]: 1 },
  });
});

test('the org chart holds everyone who is active, also below a leaver', async () => {
  const { company, hr } = await setUp();
  const ann = await company.hire({ fullName: 'Ann', managerId: hr.id });
  const bo = await company.hire({ fullName: 'Bo', managerId: ann.id });
  const line = async () =>
    namesIn(await bo.call('GET /users/:id/managers', { params: { id: bo.id } }));

  expect(await line()).toEqual(['Hana Reyes', 'Ann', 'Bo']);
  expect((await bo.call('GET /users/chart', { query: { managerId: hr.id } })).items).toMatchObject([
    { fullName: 'Ann', directReports: 1 },
  ]);
  await hr.call('PATCH /users/:id', { params: { id: ann.id }, body: { status: 'disabled' } });
  expect(await line()).toEqual(['Bo']);
  expect(namesIn(await bo.call('GET /users/chart'))).toEqual(['Bo', 'Hana Reyes']);
});

test('people change their own phone and photo, and nothing else', async () => {
  const { company, hr } = await setUp();
  const ann = await company.hire();
  const key = await upload(ann);
  expect((await hr.refusal('GET /media/:key/url', { params: { key } })).status).toBe(404);
  expect((await hr.refusal('PATCH /me', { body: { avatarKey: key } })).status).toBe(404);

  const body = { phone: '0900', avatarKey: key, role: 'hr_admin', email: 'a@x.example' };
  expect(await ann.call('PATCH /me', { body })).toMatchObject({
    phone: '0900',
    avatarUrl: `/api/media/${key}/url`,
    role: 'employee',
    email: null,
  });
  await hr.call('GET /media/:key/url', { params: { key } });
  expect(await ann.call('PATCH /me', { body: { avatarKey: null } })).toMatchObject({
    phone: '0900',
    avatarUrl: null,
  });
});

test('a department is renamed, to any name but that of another', async () => {
  const { company, hr } = await setUp();
  const { id } = await hr.call('POST /departments', { body: { name: 'stores' } });
  const ann = await company.hire({ departmentId: id });
  const socket = await ann.connect();
  const rename = (name) => ['PATCH /departments/:id', { params: { id }, body: { name } }];

  expect((await ann.refusal(...rename('Mine'))).status).toBe(403);
  expect((await hr.refusal(...rename(' GENERAL '))).code).toBe('name_taken');
  await hr.call(...rename('Stores'));
  await hr.call(...rename('Depot'));
  await socket.next('stale', ({ paths }) => paths.includes('/departments'));
  await hr.call('POST /departments', { body: { name: 'Stores' } });

  expect((await ann.call('GET /departments/:id', { params: { id } })).name).toBe('Depot');
  const { items } = await hr.call('GET /audit', { query: { subjectId: id } });
  expect(items[0]).toMatchObject({ before: { name: 'Stores' }, after: { name: 'Depot' } });
});

test('a department is removed once nobody works in it', async () => {
  const { company, hr } = await setUp();
  const { id } = await hr.call('POST /departments', { body: { name: 'Stores' } });
  expect((await hr.refusal('POST /departments', { body: { name: 'STORES' } })).code).toBe(
    'name_taken',
  );
  const params = { id: (await company.hire({ departmentId: id })).id };
  expect((await hr.refusal('DELETE /departments/:id', { params: { id } })).code).toBe('not_empty');

  await hr.call('PATCH /users/:id', { params, body: { status: 'disabled' } });
  await hr.call('DELETE /departments/:id', { params: { id } });
  expect((await hr.call('GET /departments')).items).toMatchObject([{ name: 'General' }]);
  expect((await hr.call('GET /users/:id', { params })).departmentId).toBe(hr.departmentId);
});
