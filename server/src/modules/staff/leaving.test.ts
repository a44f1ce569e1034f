import { expect, test } from 'vitest';
import { setUp } from '#testing/vitest';
import { lastShiftEnd } from './extension-points';

const patch = ({ id }, body) => ['PATCH /users/:id', { params: { id }, body }];

test('somebody who is disabled, or whose company is suspended, receives nothing more', async () => {
  const { company, hr } = await setUp();
  const [ann, bo] = [await company.hire(), await company.hire()];
  const [annSocket, boSocket] = [await ann.connect(), await bo.connect()];
  const hearsOfDepartments = ({ paths }) => paths.includes('/departments');

  await hr.call(...patch(ann, { status: 'disabled' }));
  expect((await ann.refusal('GET /users')).code).toBe('account_disabled');
  expect(await annSocket.closed).toBe('io server disconnect');
  await hr.call('POST /departments', { body: { name: 'Later' } });
  await boSocket.next('stale', hearsOfDepartments);
  expect(JSON.stringify(annSocket.received)).not.toContain('/departments');
  await expect(ann.connect()).rejects.toMatchObject({ data: { code: 'account_disabled' } });

  await company.suspend();
  expect((await bo.refusal('GET /users')).code).toBe('company_suspended');
  expect(await boSocket.closed).toBe('io server disconnect');
  await expect(bo.connect()).rejects.toMatchObject({ data: { code: 'company_suspended' } });
});

test('an account lasts until its last day and that last shift have ended', async () => {
  const { server, company, hr, clock } = await setUp();
  const [day, night] = [
    await company.hire({ lastDay: '2027-01-12' }),
    await company.hire({ lastDay: '2027-01-12' }),
  ];
  await hr.call(...patch(hr, { lastDay: '2027-01-12' }));
  const nightEnds = Date.parse('2027-01-13T06:00:00+07:00');
  server.services.provisions.push(
    lastShiftEnd.provide(async (_, id) => (id === night.id ? nightEnds : null)),
  );
  async function activeAt(time) {
    clock.set(time);
    await server.sweep();
    const { items } = await hr.call('GET /users', { query: { status: 'active' } });
    return items.map(({ id }) => id);
  }

  expect(await activeAt('2027-01-12T23:59:59+07:00')).toEqual([hr.id, day.id, night.id]);
  expect(await activeAt('2027-01-13T00:00:00+07:00')).toEqual([hr.id, night.id]);
  expect(await activeAt('2027-01-13T06:00:00+07:00')).toEqual([hr.id]);

  expect(await hr.call(...patch(day, { status: 'active' }))).toMatchObject({ lastDay: null });
  expect(await activeAt('2027-01-20T08:00:00+07:00')).toEqual([hr.id, day.id]);
  expect(await hr.call(...patch(day, { status: 'disabled' }))).toMatchObject({
    lastDay: '2027-01-20',
  });
  for (const lastDay of [null, '2027-01-21']) {
    expect((await hr.refusal(...patch(day, { lastDay }))).fields).toHaveProperty('lastDay');
  }
});

test("a leaver's reports move to a successor, who may come from the team", async () => {
  const { company, hr } = await setUp();
  const leaver = await company.hire({ managerId: hr.id, phone: '0900' });
  const ann = await company.hire({ fullName: 'Ann', managerId: leaver.id });
  const bo = await company.hire({ fullName: 'Bo', managerId: ann.id });
  const params = { id: leaver.id };
  await hr.call(...patch(leaver, { status: 'disabled' }));
  expect(await ann.call('GET /users/:id', { params })).toMatchObject({
    status: 'disabled',
    phone: null,
  });
  expect((await hr.call('GET /users/:id/hand-over', { params })).items).toEqual([
    { kind: 'staff', count: 1, examples: ['Ann'], needsSuccessor: true },
  ]);

  for (const successorId of [undefined, leaver.id]) {
    const refusal = await hr.refusal('POST /users/:id/hand-over', {
      params,
      body: { kind: 'staff', successorId },
    });
    expect(refusal.fields).toHaveProperty('successorId');
  }
  await hr.call('POST /users/:id/hand-over', {
    params,
    body: { kind: 'staff', successorId: bo.id },
  });
  const { items } = await hr.call('GET /users/:id/managers', { params: { id: ann.id } });
  expect(items.map(({ id }) => id)).toEqual([hr.id, bo.id, ann.id]);
  expect((await hr.call('GET /users/:id/hand-over', { params })).items).toEqual([]);
});
