import { expect, test } from 'vitest';
import { companyRows } from '#testing/company-rows';
import { setUp } from '#testing/vitest';

const patch = (id, body) => ['PATCH /users/:id', { params: { id }, body }];

test('a new person is an employee in General, with a code and a password kept nowhere', async () => {
  const { server, company, hr } = await setUp();
  const { items } = await hr.call('GET /departments');
  const headers = { 'idempotency-key': 'one' };
  const user = await hr.call('POST /users', { body: { fullName: ' Ann ', email: '' }, headers });

  expect(items).toMatchObject([{ name: 'General' }]);
  expect(user).toMatchObject({
    fullName: 'Ann',
    email: null,
    role: 'employee',
    departmentId: items[0].id,
    employeeCode: expect.stringMatching(/^AO-\d{6}$/),
    temporaryPassword: expect.stringMatching(/^\w{12}$/),
  });
  expect((await companyRows(server, company.id)).join()).not.toContain(user.temporaryPassword);
});

test('people are listed by name, ignoring case and accents, page by page', async () => {
  const { company, hr } = await setUp();
  for (const fullName of ['Zoe', 'Đức', 'émile', 'Ann']) await company.hire({ fullName });
  const first = await hr.call('GET /users', { query: { limit: 3 } });
  const second = await hr.call('GET /users', { query: { limit: 3, cursor: first.nextCursor } });
  const names = [...first.items, ...second.items].map(({ fullName }) => fullName);
  expect(names).toEqual(['Ann', 'Đức', 'émile', 'Hana Reyes', 'Zoe']);
  expect(second.nextCursor).toBeNull();
});

test('a code or e-mail that is taken is refused by field', async () => {
  const { company, hr } = await setUp();
  await company.hire({ fullName: 'Ann', employeeCode: 'a1', email: 'ann@acme.example' });
  for (const [field, value] of Object.entries({ employeeCode: 'A1', email: 'ANN@acme.example' })) {
    const refusal = await hr.refusal('POST /users', { body: { fullName: 'Bo', [field]: value } });
    expect(refusal).toMatchObject({
      status: 409,
      fields: { [field]: expect.stringContaining('Ann already has') },
    });
  }
});

test('a manager cycle is refused, also when its two halves come at once', async () => {
  const { company, hr } = await setUp();
  const [a, b] = [await company.hire(), await company.hire()];
  expect((await hr.refusal(...patch(a.id, { managerId: a.id }))).code).toBe('manager_cycle');
  const responses = await Promise.all([
    hr.send(...patch(a.id, { managerId: b.id })),
    hr.send(...patch(b.id, { managerId: a.id })),
  ]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('the last active HR admin cannot be disabled or demoted', async () => {
  const { company, hr } = await setUp();
  expect((await hr.refusal(...patch(hr.id, { status: 'disabled' }))).code).toBe('last_admin');
  expect((await hr.refusal(...patch(hr.id, { role: 'manager' }))).code).toBe('last_admin');

  await company.hire({ role: 'hr_admin' });
  await hr.call(...patch(hr.id, { role: 'manager' }));
  expect((await hr.refusal('POST /users', { body: { fullName: 'X' } })).status).toBe(403);
});

test('an edit is audited with the values that changed', async () => {
  const { company, hr } = await setUp();
  const { id } = await company.hire({ fullName: 'Ann' });
  await hr.call(...patch(id, { fullName: 'Ann', role: 'manager' }));
  const entries = company.db().selectFrom('auditEntries').where('action', '=', 'user.updated');
  expect(await entries.select(['actorId', 'subjectId', 'before', 'after']).execute()).toEqual([
    { actorId: hr.id, subjectId: id, before: { role: 'employee' }, after: { role: 'manager' } },
  ]);
});

test("colleagues do not see somebody's coming last day", async () => {
  const { company, hr } = await setUp();
  const params = { id: (await company.hire({ lastDay: '2027-03-31' })).id };
  const colleague = await company.hire();
  expect((await hr.call('GET /users/:id', { params })).lastDay).toBe('2027-03-31');
  expect((await colleague.call('GET /users/:id', { params })).lastDay).toBeNull();
});
