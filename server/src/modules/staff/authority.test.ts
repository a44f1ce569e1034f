import { expect, test } from 'vitest';
import { probes } from '#testing/probes/index';
import { setUp } from '#testing/vitest';
import { approversOf, mayDecideFor, maySee } from './authority';

const roles = ['employee', 'manager', 'hr_admin', 'leadership'];

// Written out, so that a change to the contract cannot change what is expected.
const table = [
  {
    allowed: ['hr_admin'],
    names: [
      ...['POST /users', 'PATCH /users/:id', 'POST /users/:id/reset-password', 'POST /users/slips'],
      ...['POST /users/import', 'GET /users/export', 'GET /users/template'],
      ...['GET /users/:id/hand-over', 'POST /users/:id/hand-over', 'PATCH /company'],
      ...['POST /departments', 'PATCH /departments/:id', 'DELETE /departments/:id'],
      ...['POST /sites', 'PATCH /sites/:id', 'DELETE /sites/:id'],
    ],
  },
  {
    allowed: ['hr_admin', 'leadership'],
    names: ['GET /audit', 'GET /audit/actions', 'GET /dashboard'],
  },
  {
    allowed: roles,
    names: [
      'GET /users',
      'GET /users/:id',
      'GET /users/chart',
      'GET /departments',
      'GET /sessions',
    ],
  },
];

test('each role may do what the permission table says, and no more', async () => {
  const { company } = await setUp();
  const people = await Promise.all(roles.map((role) => company.hire({ role })));
  for (const { allowed, names } of table) {
    for (const name of names) {
      const request = await probes[name](company);
      for (const [index, role] of roles.entries()) {
        const { status } = await people[index].send(name, request);
        expect(status < 300 ? 'done' : status, `${role}: ${name}`).toBe(
          allowed.includes(role) ? 'done' : 403,
        );
      }
    }
  }
  expect((await people[1].refusal('GET /users', { query: { neverSignedIn: true } })).status).toBe(
    403,
  );
});

test("a request goes to the nearest above with a manager's rights, else to HR", async () => {
  const { company } = await setUp();
  const hire = async (role, manager) => ({
    ...(await company.hire({ role, managerId: manager?.id })),
    role,
  });
  const hr = { ...company.hr, role: 'hr_admin' };
  const director = await hire('leadership');
  const manager = await hire('manager', director);
  const senior = await hire('employee', manager);
  const junior = await hire('employee', senior);
  const everyone = [hr, director, manager, senior, junior];
  const db = company.db();
  const who = async (check, person) => {
    const answers = await Promise.all(everyone.map((actor) => check(db, actor, person.id)));
    return everyone.filter((_, index) => answers[index]);
  };

  expect(await approversOf(db, junior.id)).toEqual([manager.id]);
  expect(await approversOf(db, director.id)).toEqual([hr.id]);
  expect(await approversOf(db, hr.id)).toEqual([hr.id]);
  expect(await who(mayDecideFor, junior)).toEqual([hr, director, manager]);
  expect(await who(mayDecideFor, manager)).toEqual([hr, director]);
  expect(await who(mayDecideFor, hr)).toEqual([hr]);
  expect(await who(maySee, junior)).toEqual([hr, director, manager, junior]);
  expect(await who(maySee, hr)).toEqual([hr, director]);

  const second = await hire('hr_admin');
  await hr.call('PATCH /users/:id', { params: { id: manager.id }, body: { status: 'disabled' } });
  expect(await approversOf(db, hr.id)).toEqual([second.id]);
  expect(await who(mayDecideFor, hr)).toEqual([]);
  expect(await approversOf(db, junior.id)).toEqual([director.id]);
});
