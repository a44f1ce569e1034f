import { movesOf } from '@allone/domain/tasks';
import { expect, test } from 'vitest';
import { bringTo, editTask, taskRelations, taskTeam } from '#testing/task-team';
import { setUp } from '#testing/vitest';

const statuses = ['todo', 'in_progress', 'review', 'done', 'cancelled'];
const work = ['todo in_progress', 'in_progress review'];
const direction = [
  'review in_progress',
  'todo cancelled',
  'in_progress cancelled',
  'review cancelled',
];
const everyMove = [...work, ...direction, 'review done'];

/** Tries every pair of states as each viewer, who may make the given moves or (null) sees nothing. */
async function expectMoves(creator, assignee, viewers) {
  for (const from of statuses) {
    let task = null;
    for (const [name, viewer, allowed] of viewers) {
      for (const to of statuses.filter((status) => status !== from)) {
        if (!task) {
          task = await creator.call('POST /tasks', {
            body: { title: 'T', assigneeId: assignee.id },
          });
          await bringTo(creator, task, from);
        }
        const pair = `${from} ${to}`;
        const params = { id: task.id };
        const refusal = everyMove.includes(pair) ? 403 : 409;
        const expected = !allowed ? 404 : allowed.includes(pair) ? 200 : refusal;
        if (allowed && everyMove.includes(pair)) {
          const offered = movesOf(await viewer.call('GET /tasks/:id', { params }));
          expect(offered.includes(to), `${name} is offered ${pair}`).toBe(expected === 200);
        }

        const body = { status: to, ...(pair === 'review in_progress' && { comment: 'Again' }) };
        const response = await viewer.send('PATCH /tasks/:id', { params, body });
        expect(response.status, `${name}: ${pair}`).toBe(expected);
        const reply = await response.json();
        if (response.ok) {
          expect(reply.status).toBe(to);
          task = null;
        }
      }
    }
  }
}

test('every pair of states, for every role and relation to the task', async () => {
  const { company } = await setUp();
  const { creator, assignee, above, overseers, strangers } = await taskRelations(company);
  const each = (viewers, allowed) => Object.entries(viewers).map((named) => [...named, allowed]);
  const creatorsManager = above['a manager above the creator'];

  await expectMoves(creator, assignee, [
    ['the assignee', assignee, work],
    ['the creator', creator, everyMove],
    ...each(above, everyMove),
    ...each(overseers, []),
    ...each(strangers, null),
  ]);
  await expectMoves(assignee, assignee, [['the assignee who created it', assignee, everyMove]]);
  await expectMoves(creator, creatorsManager, [
    ['an assignee above the creator', creatorsManager, [...work, ...direction]],
  ]);
});

test('HR directs a leaver’s task, but does not work on it', async () => {
  const { company, hr } = await setUp();
  const { manager, worker, assign } = await taskTeam(company);
  const [fresh, finished] = [await assign(), await assign()];
  await bringTo(worker, finished, 'review');
  await hr.call('PATCH /users/:id', { params: { id: worker.id }, body: { status: 'disabled' } });

  await expect(editTask(hr, fresh, { progress: 10 })).rejects.toThrow('403');
  expect(await editTask(hr, finished, { status: 'done' })).toMatchObject({ progress: 100 });
  expect((await editTask(hr, fresh, { assigneeId: manager.id })).assignee.id).toBe(manager.id);
});

test('a refused move says why, and a request for changes needs a comment', async () => {
  const { company } = await setUp();
  const { manager, worker, assign } = await taskTeam(company);
  const task = await assign();
  const refusal = (person, body) =>
    person.refusal('PATCH /tasks/:id', { params: { id: task.id }, body });

  expect((await refusal(manager, { status: 'done' })).message).toBe(
    'A task cannot move from “to do” to “done”',
  );
  await bringTo(worker, task, 'review');
  expect((await refusal(worker, { status: 'done' })).message).toMatch(/^Only the creator/);
  expect((await refusal(manager, { status: 'in_progress' })).fields).toHaveProperty('comment');

  await editTask(manager, task, { status: 'cancelled' });
  expect(await refusal(manager, { progress: 5 })).toMatchObject({
    status: 409,
    message: 'This task is cancelled and can no longer be changed',
  });
});

test('of a finish and a cancellation at once, exactly one wins', async () => {
  const { company } = await setUp();
  const { manager, assign } = await taskTeam(company);
  const task = await assign();
  await bringTo(manager, task, 'review');
  const replies = await Promise.all(
    ['done', 'cancelled'].map((status) =>
      manager.send('PATCH /tasks/:id', { params: { id: task.id }, body: { status } }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});
