import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { chatAs, startGroup } from '#testing/chat';
import { pdfFile, upload } from '#testing/files';
import { editTask, taskTeam } from '#testing/task-team';
import { setUp } from '#testing/vitest';

test('bad input gets a 400 that names the field, and changes nothing', async () => {
  const { company, hr } = await setUp();
  const { manager, assign } = await taskTeam(company);
  const leaver = await company.hire({ managerId: manager.id });
  await hr.call('PATCH /users/:id', { params: { id: leaver.id }, body: { status: 'disabled' } });
  const items = (count) => range(count).map((index) => ({ text: `Item ${index}` }));
  const task = await assign({ checklist: items(100) });
  const params = { id: task.id };

  for (const [field, body] of [
    ['title', { title: '  ' }],
    ['title', { title: 'x'.repeat(201) }],
    ['description', { description: 'x'.repeat(5001) }],
    ['progress', { progress: 101 }],
    ['progress', { progress: -1 }],
    ['progress', { progress: 0.5 }],
    ['dueAt', { dueAt: '2027-02-30' }],
    ['dueAt', { dueAt: '2027-01-12T08:00:00' }],
    ['dueAt', { dueAt: '9999-01-01' }],
    ['assigneeId', { assigneeId: leaver.id }],
    ['checklist', { checklist: items(101) }],
    ['checklist', { checklist: items(2).map((item) => ({ ...item, id: 'same' })) }],
    ['checklist.0.text', { checklist: [{ text: 'x'.repeat(201) }] }],
    ['repeat', { repeat: 'daily' }],
    ['status', { status: 'finished' }],
  ]) {
    for (const route of ['POST /tasks', 'PATCH /tasks/:id']) {
      const refusal = await manager.refusal(route, { params, body: { title: 'New', ...body } });
      expect([refusal.status, ...Object.keys(refusal.fields)], route).toEqual([400, field]);
    }
  }
  const body = { checklistEdits: [{ op: 'add', id: 'one-more', text: 'Too many' }] };
  const refusal = await manager.refusal('PATCH /tasks/:id', { params, body });
  expect(refusal.fields).toHaveProperty('checklist');
  expect((await manager.call('GET /tasks')).items).toEqual([task]);
});

test('one creates and reassigns only for oneself, one’s team or, overseeing, anyone', async () => {
  const { company, hr } = await setUp();
  const { manager, worker, assign } = await taskTeam(company);
  const outsider = await company.hire();
  const create = (person, assignee) =>
    person.send('POST /tasks', { body: { title: 'T', assigneeId: assignee.id } });

  expect((await create(worker, worker)).status).toBe(200);
  expect((await create(worker, manager)).status).toBe(403);
  expect((await create(manager, outsider)).status).toBe(403);
  expect((await create(hr, outsider)).status).toBe(200);

  const task = await assign({ dueAt: '2027-01-20' });
  await expect(editTask(manager, task, { assigneeId: outsider.id })).rejects.toThrow('403');
  for (const body of [{ title: 'Less' }, { dueAt: null }, { priority: 'low' }]) {
    await expect(editTask(worker, task, body)).rejects.toThrow('403');
  }
  // The whole task may be sent back, with only what one may change altered.
  expect(await editTask(worker, task, { ...task, progress: 40 })).toMatchObject({
    progress: 40,
    dueDate: '2027-01-20',
    dueTime: null,
  });
});

test('edits of different fields and items merge, and a repeated one happens once', async () => {
  const { company } = await setUp();
  const { manager, worker, assign } = await taskTeam(company);
  const task = await assign({ checklist: ['a', 'b', 'c'].map((id) => ({ id, text: id })) });
  const params = { id: task.id };
  const queued = {
    params,
    headers: { 'idempotency-key': 'one' },
    body: {
      progress: 30,
      comment: 'Started',
      checklistEdits: [
        { op: 'change', id: 'a', done: true },
        { op: 'add', id: 'd', text: 'd' },
      ],
    },
  };
  await Promise.all([
    worker.call('PATCH /tasks/:id', queued),
    worker.call('PATCH /tasks/:id', queued),
    editTask(manager, task, {
      title: 'Count all stock',
      checklistEdits: [
        { op: 'change', id: 'a', text: 'A' },
        { op: 'move', id: 'c', before: 'a' },
        { op: 'remove', id: 'b' },
      ],
    }),
  ]);

  expect(await worker.call('GET /tasks/:id', { params })).toMatchObject({
    title: 'Count all stock',
    progress: 30,
    checklist: [{ text: 'c' }, { text: 'A', done: true }, { text: 'd' }],
  });
  const { items } = await worker.call('GET /tasks/:id/timeline', { params });
  expect(items.filter(({ type }) => type === 'comment')).toHaveLength(1);
});

test('the timeline pages through changes and comments in the order they were made', async () => {
  const { company } = await setUp();
  const { manager, worker, assign } = await taskTeam(company);
  const task = await assign();
  const params = { id: task.id };
  await editTask(worker, task, { status: 'in_progress', comment: 'One' });
  await editTask(worker, task, { status: 'in_progress', comment: 'Two' });
  await editTask(manager, task, { assigneeId: manager.id });

  const entries = [];
  let cursor;
  do {
    const page = await manager.call('GET /tasks/:id/timeline', {
      params,
      query: { limit: 2, cursor },
    });
    entries.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  expect(entries.map((entry) => entry.text ?? entry.changes[0].kind)).toEqual([
    'assignee',
    'Two',
    'One',
    'status',
    'created',
  ]);
  expect(entries[0].assignee.fullName).toBe('Lina Okafor');
  expect((await worker.refusal('GET /tasks/:id/timeline', { params })).status).toBe(404);
});

test('a file can be read by those who see its task, for as long as it is attached', async () => {
  const { company } = await setUp();
  const { manager, worker, assign } = await taskTeam(company);
  const outsider = await company.hire();
  const { id } = await assign();
  const key = await upload(worker, pdfFile({ name: 'count.pdf' }));
  const request = { params: { id, key }, body: { key } };
  const link = async (person) =>
    (await person.send('GET /media/:key/url', { params: { key } })).status;

  expect((await manager.refusal('POST /tasks/:id/attachments', request)).status).toBe(404);
  await worker.call('POST /tasks/:id/attachments', request);
  await worker.call('POST /tasks/:id/attachments', request);
  const { attachments } = await manager.call('GET /tasks/:id', { params: { id } });
  expect(attachments).toMatchObject([{ name: 'count.pdf' }]);
  expect([await link(manager), await link(outsider)]).toEqual([200, 404]);

  await manager.call('DELETE /tasks/:id/attachments/:key', { params: { id, key } });
  expect(await link(manager)).toBe(404);
});

test('a change reaches the apps of those who see the task, and no others', async () => {
  const { company, hr } = await setUp();
  const { manager, worker } = await taskTeam(company);
  const outsider = await company.hire();
  const [above, overseeing, outside] = await Promise.all(
    [manager, hr, outsider].map((person) => person.connect()),
  );
  await worker.call('POST /tasks', { body: { title: 'Mine' } });
  for (const socket of [above, overseeing]) {
    await socket.next('stale', ({ paths }) => paths.includes('/tasks'));
  }
  await outside.send('dashboard:unwatch');
  expect(outside.received.filter(({ name }) => name === 'stale')).toEqual([]);
});

test('only those who may read its message learn that a task came from a chat', async () => {
  const { company, hr } = await setUp();
  const { manager, worker, assign } = await taskTeam(company);
  const group = await startGroup(manager, [await company.hire()]);
  const message = await (await chatAs(manager)).say(group, 'We are out of tea');
  const source = { conversationId: group.id, messageId: message.id };
  const params = { id: (await assign({ source })).id };

  expect((await manager.call('GET /tasks/:id', { params })).source).toEqual(source);
  for (const person of [worker, hr]) {
    const routes = ['GET /tasks', 'GET /tasks/:id', 'GET /tasks/:id/timeline'];
    const replies = await Promise.all(routes.map((route) => person.call(route, { params })));
    expect(JSON.stringify(replies)).not.toMatch(new RegExp(`${group.id}|${message.id}`));
    expect((await person.refusal('POST /tasks', { body: { title: 'T', source } })).status).toBe(
      404,
    );
  }
});
