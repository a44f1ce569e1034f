import { expect, test } from 'vitest';
import { kindsFor } from '#testing/notifications';
import { taskTeam } from '#testing/task-team';
import { setUp } from '#testing/vitest';

async function thread() {
  const { company, hr } = await setUp();
  const team = await taskTeam(company);
  const { id: parentId } = await team.assign();
  const list = { params: { parentId }, query: { parentType: 'task' } };
  const on = (text, rest = {}) => ({ body: { parentType: 'task', parentId, text, ...rest } });
  return { ...team, hr, outsider: await company.hire(), list, on };
}

test('a comment tells its followers, and a mention only those who may see the task', async () => {
  const { manager, worker, hr, outsider, on } = await thread();
  const mentionIds = [hr.id, outsider.id];
  const comment = await worker.call('POST /comments', on('@Hana Reyes, see', { mentionIds }));
  expect(comment.mentions).toEqual([{ userId: hr.id, name: 'Hana Reyes' }]);
  expect(await kindsFor(hr)).toEqual(['tasks.mentioned']);
  expect(await kindsFor(manager)).toEqual(['tasks.commented']);
  expect(await kindsFor(outsider)).toEqual([]);

  await hr.call('POST /comments', on('Which shelf?'));
  await worker.call('POST /comments', on('The top one'));
  expect(await kindsFor(hr)).toEqual(['tasks.commented', 'tasks.mentioned']);
});

test('only those who see the parent read and write, and only its author deletes', async () => {
  const { manager, worker, outsider, list, on } = await thread();
  const queued = { ...on('First'), headers: { 'idempotency-key': 'once' } };
  const first = await worker.call('POST /comments', queued);
  await worker.call('POST /comments', queued);
  await manager.call('POST /comments', on('Second'));
  expect((await worker.call('GET /comments/:parentId', list)).items).toMatchObject([
    { text: 'Second', actions: [] },
    { text: 'First', actions: ['delete'] },
  ]);

  const one = { params: { id: first.id } };
  expect((await outsider.refusal('GET /comments/:parentId', list)).status).toBe(404);
  expect((await outsider.refusal('POST /comments', on('Hello'))).status).toBe(404);
  expect((await outsider.refusal('DELETE /comments/:id', one)).status).toBe(404);
  expect((await manager.refusal('DELETE /comments/:id', one)).status).toBe(403);
  for (const text of [' ', 'x'.repeat(2001)]) {
    expect((await worker.refusal('POST /comments', on(text))).fields).toHaveProperty('text');
  }

  await worker.call('DELETE /comments/:id', one);
  expect((await worker.call('GET /comments/:parentId', list)).items).toHaveLength(1);
});
