import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { reindex } from '#platform/search/index';
import { bringTo, editTask, taskTeam } from '#testing/task-team';
import { setUp } from '#testing/vitest';
import { countByStatus, countFinishedPerDay, countTasks, nextDueAt } from './index';
import { TASK_SHELF } from './store-task';

/** Reads two at a time, so that every list is also a test of paging. */
async function titles(person, filter = {}, cursor?) {
  const page = await person.call('GET /tasks', { query: { ...filter, limit: 2, cursor } });
  const rest = page.nextCursor ? await titles(person, filter, page.nextCursor) : [];
  return [...page.items.map(({ title }) => title), ...rest];
}

async function busyCompany() {
  const world = await setUp();
  const team = await taskTeam(world.company);
  const { manager, worker, assign } = team;
  await assign({ title: 'Undated', description: 'Kiểm kê đồ dùng' });
  await assign({ title: 'Later', dueAt: '2027-01-20', priority: 'high' });
  await assign({ title: 'Late', dueAt: '2027-01-11' });
  await bringTo(worker, await assign({ title: 'Review', dueAt: '2027-01-12' }), 'review');
  await bringTo(manager, await assign({ title: 'Dropped', dueAt: '2027-01-04' }), 'cancelled');
  world.clock.set('2027-01-12T08:01:00+07:00');
  await bringTo(manager, await assign({ title: 'Done', dueAt: '2027-01-11' }), 'done');
  await worker.call('POST /tasks', { body: { title: 'Own' } });
  await world.hr.call('POST /tasks', { body: { title: 'Private', dueAt: '2027-01-05' } });
  return { ...world, ...team };
}

test('each view and filter lists its tasks, open ones first by due date', async () => {
  const { company, hr, manager, worker } = await busyCompany();
  const teams = ['Late', 'Review', 'Later', 'Own', 'Undated', 'Done', 'Dropped'];

  expect(await titles(worker, { view: 'mine' })).toEqual(teams);
  expect(await titles(manager)).toEqual(teams);
  expect(await titles(hr)).toEqual(['Private', ...teams]);
  expect(await titles(await company.hire({ role: 'manager' }))).toEqual([]);
  expect(await titles(manager, { view: 'mine' })).toEqual([]);
  expect(await titles(manager, { view: 'assigned' })).toEqual(teams.filter((t) => t !== 'Own'));
  expect(await titles(manager, { view: 'review' })).toEqual(['Review']);
  expect(await titles(worker, { view: 'review' })).toEqual([]);

  for (const person of [hr, manager, worker]) {
    const ofWorker = (filter) => titles(person, { assigneeId: worker.id, ...filter });
    expect(await titles(person, { status: 'done' })).toEqual(['Done']);
    expect(await ofWorker({ status: 'open' })).toEqual(teams.slice(0, 5));
    expect(await ofWorker({ overdue: true })).toEqual(['Late']);
    expect(await ofWorker({ priority: 'high' })).toEqual(['Later']);
    expect(await ofWorker({ dueDate: '2027-01-11' })).toEqual(['Late', 'Done']);
  }
  expect(await worker.call('GET /tasks/counts')).toEqual({ open: 5, overdue: 1, toReview: 0 });
  expect(await manager.call('GET /tasks/counts')).toEqual({ open: 0, overdue: 0, toReview: 1 });
  expect((await manager.call('GET /tasks/workload')).items).toMatchObject([
    { person: { id: worker.id }, open: 5, inReview: 1, overdue: 1 },
  ]);
  const month = { query: { month: '2027-01', status: 'open' } };
  expect((await manager.call('GET /tasks/calendar', month)).items).toEqual([
    { date: '2027-01-11', count: 1, overdue: 1 },
    { date: '2027-01-12', count: 1, overdue: 0 },
    { date: '2027-01-20', count: 1, overdue: 0 },
  ]);
});

test('search ignores accents, follows edits and shows only what one may see', async () => {
  const { hr, manager, worker } = await busyCompany();
  expect(await titles(worker, { q: 'kiem do' })).toEqual(['Undated']);
  expect(await titles(hr, { q: 'priv' })).toEqual(['Private']);
  expect(await titles(manager, { q: 'priv' })).toEqual([]);

  const [task] = (await manager.call('GET /tasks', { query: { q: 'undated' } })).items;
  await editTask(manager, task, { title: 'Renamed' });
  expect(await titles(worker, { q: 'undated' })).toEqual([]);
  expect(await titles(worker, { q: 'renamed' })).toEqual(['Renamed']);
});

test('a word that many tasks share is searched in the order of the list', async () => {
  const { server, company, hr } = await setUp();
  const add = (title, dueAt?) => hr.call('POST /tasks', { body: { title, dueAt } });
  await add('Count stock');
  await add('Order tea', '2027-01-13');
  await add('Move stock', '2027-01-14');

  // How to search is decided by the number of entries in the index.
  for (const count of [501, 4001]) {
    const entries = range(count).map((at) => ({
      shelf: TASK_SHELF,
      recordId: `${at}`,
      after: 'stock',
    }));
    await server
      .app()
      .database.transaction((handles) => reindex(handles.forCompany(company.id), entries));
    expect(await titles(hr, { q: 'sto' })).toEqual(['Move stock', 'Count stock']);
    const calendar = await hr.call('GET /tasks/calendar', {
      query: { month: '2027-01', q: 'sto' },
    });
    expect(calendar.items).toMatchObject([{ date: '2027-01-14', count: 1 }]);
  }
});

test('the company’s figures count what the same filters list', async () => {
  const { server, company, hr, worker, clock, manager, assign } = await busyCompany();
  const { id: departmentId } = await hr.call('POST /departments', { body: { name: 'Shop' } });
  await hr.call('PATCH /users/:id', { params: { id: worker.id }, body: { departmentId } });
  clock.set('2027-01-13T23:59:59+07:00');
  await bringTo(manager, await assign({ title: 'Just in time', dueAt: '2027-01-13' }), 'done');
  const scope = server.services.unattended((await server.services.companies.all())[0]);

  expect(await countByStatus(scope, { closedSince: '2027-01-13', departmentId })).toEqual({
    todo: 4,
    in_progress: 0,
    review: 1,
    done: 1,
    cancelled: 0,
  });
  expect(await countTasks(scope, { overdue: true })).toBe(3);
  expect(await titles(hr, { overdue: true, departmentId })).toEqual(['Late', 'Review']);
  expect(await nextDueAt(scope)).toBe(Date.parse('2027-01-20T23:59:59.999+07:00'));
  expect(await countFinishedPerDay(scope, { from: '2027-01-01', to: '2027-01-31' })).toEqual([
    { date: '2027-01-12', finished: 1, onTime: 0 },
    { date: '2027-01-13', finished: 1, onTime: 1 },
  ]);
  expect(await titles(company.hr, { finishedOn: '2027-01-12', onTime: false })).toEqual(['Done']);
});

test('a task is overdue only after its instant, or once its company day has ended', async () => {
  const { company, clock } = await setUp();
  const { worker, assign } = await taskTeam(company);
  await assign({ title: 'Day', dueAt: '2027-01-12' });
  expect(await assign({ title: 'Noon', dueAt: '2027-01-12T05:00:00Z' })).toMatchObject({
    dueAt: '2027-01-12T05:00:00.000Z',
    dueDate: '2027-01-12',
    dueTime: '12:00',
  });

  for (const [now, overdue] of [
    ['2027-01-12T12:00:00.000', []],
    ['2027-01-12T12:00:00.001', ['Noon']],
    ['2027-01-12T23:59:59.999', ['Noon']],
    ['2027-01-13T00:00:00.000', ['Noon', 'Day']],
  ]) {
    clock.set(`${now}+07:00`);
    expect(await titles(worker, { overdue: true }), now).toEqual(overdue);
  }
});
