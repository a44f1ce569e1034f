import { expect, test } from 'vitest';
import { setUp } from '#testing/vitest';

const askForLeave = (person) =>
  person.call('POST /shifts/leave', {
    body: { type: 'paid', from: '2027-02-01', to: '2027-02-01' },
  });

async function inboxOf(person, reach = 'mine') {
  const { items } = await person.call('GET /approvals', { query: { reach } });
  return items.map((request) => request.person.id);
}

test('a request goes to the nearest leader, else to HR, and follows the reporting line', async () => {
  const { company, hr } = await setUp();
  const director = await company.hire({ role: 'leadership' });
  const manager = await company.hire({ role: 'manager', managerId: director.id });
  const senior = await company.hire({ managerId: manager.id });
  const worker = await company.hire({ managerId: senior.id });
  await askForLeave(worker);
  await askForLeave(director);

  expect(await inboxOf(manager)).toEqual([worker.id]);
  expect(await inboxOf(director)).toEqual([]);
  expect(await inboxOf(director, 'all')).toEqual([worker.id]);
  expect(await inboxOf(hr)).toEqual([director.id]);
  expect((await senior.refusal('GET /approvals')).status).toBe(403);

  await hr.call('PATCH /users/:id', { params: manager, body: { role: 'employee' } });
  expect(await inboxOf(director)).toEqual([worker.id]);
});

test("nobody decides their own request but a company's only HR admin", async () => {
  const { company, hr } = await setUp();
  const manager = await company.hire({ role: 'manager' });
  const own = await askForLeave(manager);
  expect((await manager.refusal('POST /approvals/:id/approve', { params: own })).status).toBe(403);

  const first = await askForLeave(hr);
  await hr.call('POST /approvals/:id/approve', { params: first });
  expect((await hr.call('GET /shifts/leave')).items).toMatchObject([
    { status: 'approved', selfApproved: true },
  ]);

  await hr.call('POST /shifts/leave/:id/withdraw', { params: first });
  const colleague = await company.hire({ role: 'hr_admin' });
  expect(
    (await hr.refusal('POST /approvals/:id/approve', { params: await askForLeave(hr) })).status,
  ).toBe(403);
  expect(await inboxOf(hr)).toEqual([manager.id]);
  expect(await inboxOf(colleague)).toEqual([manager.id, hr.id]);
});

test('a bulk decision says which rows failed and why', async () => {
  const { company } = await setUp();
  const manager = await company.hire({ role: 'manager' });
  const [kept, gone] = [
    await company.hire({ managerId: manager.id }),
    await company.hire({ managerId: manager.id }),
  ];
  const requests = [
    await askForLeave(gone),
    await askForLeave(await company.hire()),
    await askForLeave(kept),
  ];
  await gone.call('POST /shifts/leave/:id/withdraw', { params: requests[0] });

  const body = { ids: requests.map(({ id }) => id), approved: false, note: 'Stocktake' };
  expect(await manager.call('POST /approvals/decide', { body })).toEqual({
    done: 1,
    failed: [
      {
        id: requests[0].id,
        code: 'not_found',
        message: 'This request was already decided or withdrawn',
      },
      { id: requests[1].id, code: 'forbidden', message: 'Not in your team' },
    ],
  });
  expect((await kept.call('GET /shifts/leave')).items).toMatchObject([
    { status: 'rejected', decisionNote: 'Stocktake' },
  ]);
});
