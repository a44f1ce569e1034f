import { expect, test } from 'vitest';
import { setUp } from '#testing/vitest';

test('the log names who and what, also what is gone, and can be filtered and paged', async () => {
  const { company, hr, clock } = await setUp();
  const stores = await hr.call('POST /departments', { body: { name: 'Stores' } });
  const ann = await company.hire({ fullName: 'Ann', departmentId: stores.id });
  clock.set('2027-01-13T00:00:00+07:00');
  const body = { departmentId: hr.departmentId, managerId: hr.id };
  await hr.call('PATCH /users/:id', { params: { id: ann.id }, body });
  await hr.call('DELETE /departments/:id', { params: { id: stores.id } });
  const log = (query) => hr.call('GET /audit', { query });
  const actionsOf = async (query) => (await log(query)).items.map(({ action }) => action);

  expect((await log({ action: 'user.updated' })).items).toMatchObject([
    {
      actor: { fullName: 'Hana Reyes' },
      subject: { id: ann.id, name: 'Ann' },
      before: { departmentId: stores.id, managerId: null },
      after: body,
      names: { [stores.id]: 'Stores', [hr.departmentId]: 'General', [hr.id]: 'Hana Reyes' },
    },
  ]);
  expect(await actionsOf({ from: '2027-01-13' })).toEqual(['department.removed', 'user.updated']);
  expect(await actionsOf({ to: '2027-01-12', actorId: hr.id })).toEqual([
    'user.created',
    'department.created',
  ]);
  const { nextCursor: cursor } = await log({ subjectId: ann.id, limit: 1 });
  expect(await actionsOf({ subjectId: ann.id, cursor })).toEqual(['user.created']);
  expect((await hr.call('GET /audit/actions')).items).toEqual([
    ...['company.created', 'department.created', 'department.removed'],
    ...['user.created', 'user.updated'],
  ]);
});
