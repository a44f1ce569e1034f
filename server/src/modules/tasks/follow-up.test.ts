import { expect, test } from 'vitest';
import { bringTo, editTask, taskTeam } from '#testing/task-team';
import { setUp } from '#testing/vitest';

async function heardBy(person) {
  const { items } = await person.call('GET /notifications');
  return items.map(({ kind }) => kind.replace('tasks.', '')).reverse();
}

test('each step of a task tells the person whose turn it is', async () => {
  const { company } = await setUp();
  const { manager, worker, assign } = await taskTeam(company);
  const task = await assign();
  await editTask(manager, task, { dueAt: '2027-02-01' });
  await bringTo(worker, task, 'review');
  await editTask(manager, task, { status: 'in_progress', comment: 'The cellar too' });
  await editTask(worker, task, { status: 'review', comment: 'Counted' });
  await editTask(manager, task, { status: 'done' });

  expect(await heardBy(worker)).toEqual(['assigned', 'rescheduled', 'returned', 'done']);
  expect(await heardBy(manager)).toEqual(['review', 'commented', 'review']);
  const [{ subject }] = (await worker.call('GET /notifications')).items;
  expect(subject).toEqual({ title: 'Count the stock', path: `/tasks/${task.id}` });
});

test("whoever is told of a leaver's task finds it among those to review", async () => {
  const { company, hr } = await setUp();
  const creator = await company.hire({ role: 'leadership' });
  const head = await company.hire({ role: 'manager' });
  const leaver = await company.hire({ role: 'manager', managerId: head.id });
  const senior = await company.hire({ managerId: leaver.id });
  const assignees = {
    Managed: await company.hire({ managerId: senior.id }),
    Alone: await company.hire(),
  };
  const tasks = {};
  for (const [title, { id }] of Object.entries(assignees)) {
    tasks[title] = await creator.call('POST /tasks', { body: { title, assigneeId: id } });
  }
  for (const { id } of [creator, leaver]) {
    await hr.call('PATCH /users/:id', { params: { id }, body: { status: 'disabled' } });
  }

  for (const [title, reviewer] of Object.entries({ Managed: head, Alone: hr })) {
    await bringTo(assignees[title], tasks[title], 'review');
    expect(await heardBy(reviewer)).toEqual(['review']);
    const { items } = await reviewer.call('GET /tasks', { query: { view: 'review' } });
    expect(items).toMatchObject([{ title, actions: expect.arrayContaining(['approve']) }]);
    expect((await reviewer.call('GET /tasks/counts')).toReview).toBe(1);
  }
});

test('due soon and overdue are each said once, and anew after a new due date', async () => {
  const { server, company, clock } = await setUp();
  const { manager, worker, assign } = await taskTeam(company);
  const task = await assign({ dueAt: '2027-01-13' });
  await bringTo(manager, await assign({ dueAt: '2027-01-13', assigneeId: manager.id }), 'done');
  async function sweepAt(time) {
    clock.set(`2027-01-${time}+07:00`);
    await Promise.all([server.sweep(), server.sweep()]);
    return (await heardBy(worker)).slice(1);
  }

  expect(await sweepAt('13T07:59:59')).toEqual([]);
  expect(await sweepAt('13T08:00:00')).toEqual(['dueSoon']);
  expect(await sweepAt('13T23:59:59.999')).toEqual(['dueSoon']);
  expect(await sweepAt('14T00:00:00')).toEqual(['dueSoon', 'overdue']);
  expect(await heardBy(manager)).toEqual(['overdue']);

  await editTask(manager, task, { dueAt: '2027-01-14T15:00:00+07:00' });
  expect((await sweepAt('14T13:00:00')).slice(2)).toEqual(['rescheduled', 'dueSoon']);
});

test('a reminder is for an overdue task, from above, once an hour', async () => {
  const { company, hr, clock } = await setUp();
  const { manager, worker, assign } = await taskTeam(company);
  const request = { params: { id: (await assign({ dueAt: '2027-01-12' })).id } };
  const remind = 'POST /tasks/:id/remind';

  expect((await manager.refusal(remind, request)).code).toBe('not_overdue');
  clock.set('2027-01-13T09:00:00+07:00');
  expect((await worker.refusal(remind, request)).status).toBe(403);
  await hr.call(remind, request);
  expect((await manager.refusal(remind, request)).code).toBe('just_reminded');
  clock.set('2027-01-13T10:00:00+07:00');
  await manager.call(remind, request);
  expect((await heardBy(worker)).filter((kind) => kind === 'reminded')).toHaveLength(2);
});

test('a repeating task comes back unticked, once, until it is stopped', async () => {
  const { server, company, hr, clock } = await setUp();
  const { manager, worker, assign } = await taskTeam(company);
  await assign({
    dueAt: '2027-01-14T09:00:00+07:00',
    repeat: 'weekdays',
    checklist: [{ text: 'Unlock', done: true }],
  });
  async function seriesOn(day) {
    clock.set(`2027-01-${day}T00:00:00+07:00`);
    await Promise.all([server.sweep(), server.sweep()]);
    return (await manager.call('GET /tasks', { query: { status: 'open' } })).items;
  }

  expect(await seriesOn(14)).toHaveLength(1);
  expect(await seriesOn(15)).toMatchObject([
    { dueDate: '2027-01-14', repeat: null },
    { dueDate: '2027-01-15', dueTime: '09:00', repeat: 'weekdays', checklist: [{ done: false }] },
  ]);
  expect((await seriesOn(16)).at(-1)).toMatchObject({ dueDate: '2027-01-18' });

  // After days without a sweep, only the present one is made. A leaver's goes to its creator.
  await hr.call('PATCH /users/:id', { params: { id: worker.id }, body: { status: 'disabled' } });
  const tasks = await seriesOn(21);
  expect(tasks.slice(3)).toMatchObject([{ dueDate: '2027-01-21', assigneeId: manager.id }]);

  await bringTo(manager, tasks[3], 'done');
  await editTask(manager, tasks[3], { repeat: null });
  expect(await seriesOn(22)).toHaveLength(3);
});

test('a change of a series that arrives after its next task is refused, and forks nothing', async () => {
  const { server, company, clock } = await setUp();
  const { manager, assign } = await taskTeam(company);
  const task = await assign({ dueAt: '2027-01-12', repeat: 'weekdays' });
  await editTask(manager, task, { repeat: 'daily', ifRepeating: true });
  clock.set('2027-01-13T00:00:00+07:00');
  await server.sweep();

  for (const repeat of [null, 'weekly']) {
    const request = { params: { id: task.id }, body: { repeat, ifRepeating: true } };
    expect((await manager.refusal('PATCH /tasks/:id', request)).code).toBe('series_moved_on');
  }
  await server.sweep();
  const { items } = await manager.call('GET /tasks');
  expect(items.map(({ repeat }) => repeat)).toEqual([null, 'daily']);
});

test('a leaver’s open tasks are handed over, and their finished ones stay theirs', async () => {
  const { company, hr } = await setUp();
  const { manager, worker, assign } = await taskTeam(company);
  const successor = await company.hire();
  const { id, title } = await assign();
  await bringTo(manager, await assign({ title: 'Finished' }), 'done');
  const params = { id: worker.id };
  const held = async () =>
    (await hr.call('GET /users/:id/hand-over', { params })).items.find(
      ({ kind }) => kind === 'tasks',
    );

  expect(await held()).toMatchObject({ count: 1, examples: [title] });
  const body = { kind: 'tasks', successorId: successor.id };
  await hr.call('POST /users/:id/hand-over', { params, body });
  expect((await successor.call('GET /tasks')).items).toMatchObject([{ id }]);
  expect((await worker.call('GET /tasks')).items).toMatchObject([{ title: 'Finished' }]);
  expect(await heardBy(successor)).toEqual(['assigned']);
});
