import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { pdfFile, upload } from '#testing/files';
import { setUp } from '#testing/vitest';

const post = (person, body) => person.call('POST /posts', { body });
const refusal = (person, body) => person.refusal('POST /posts', { body });
const inbox = async (person) => (await person.call('GET /notifications')).items;

test('posts come newest first, page by page, even within one millisecond', async () => {
  const { company, hr } = await setUp();
  const socket = await (await company.hire()).connect();
  for (const number of range(5)) await post(hr, { id: crypto.randomUUID(), text: `${number}` });
  expect(await socket.next('stale')).toEqual({ paths: ['/posts'] });

  const first = await hr.call('GET /posts', { query: { limit: 3 } });
  const rest = await hr.call('GET /posts', { query: { cursor: first.nextCursor } });
  expect([...first.items, ...rest.items].map(({ text }) => text).join('')).toBe('43210');
});

test('a post holds 2,000 characters and four of one’s own images', async () => {
  const { company, hr } = await setUp();
  const worker = await company.hire();
  const keys = await Promise.all(range(5).map(() => upload(worker)));
  const four = keys.slice(1).reverse();

  for (const [body, status] of [
    [{ text: ' ' }, 400],
    [{ text: 'x'.repeat(2001) }, 400],
    [{ imageUrls: keys }, 400],
    [{ imageUrls: [await upload(worker, pdfFile(), 'file')] }, 400],
    [{ imageUrls: [await upload(hr)] }, 404],
  ]) {
    expect(await refusal(worker, body)).toMatchObject({ status });
  }

  const { id, imageUrls } = await post(worker, { text: 'x'.repeat(2000), imageUrls: four });
  expect(imageUrls).toEqual(four.map((key) => `/api/media/${key}/url`));
  const linked = async () => (await hr.call('POST /media/links', { body: { keys } })).items;
  expect(await linked()).toHaveLength(4);
  await worker.call('DELETE /posts/:id', { params: { id } });
  expect(await linked()).toEqual([]);
});

test('only managers and HR honour a colleague, who is told', async () => {
  const { company, hr } = await setUp();
  const [worker, manager] = [await company.hire(), await company.hire({ role: 'manager' })];
  const honour = { kind: 'recognition', honoreeId: worker.id, recognitionTitle: 'Star' };

  for (const role of ['employee', 'leadership']) {
    expect(await refusal(await company.hire({ role }), honour)).toMatchObject({ status: 403 });
  }
  for (const [change, field] of [
    [{ honoreeId: manager.id }, 'honoreeId'],
    [{ honoreeId: null }, 'honoreeId'],
    [{ recognitionTitle: ' ' }, 'recognitionTitle'],
    [{ kind: 'normal', text: 'Hello' }, 'kind'],
  ]) {
    expect((await refusal(manager, { ...honour, ...change })).fields).toHaveProperty(field);
  }

  await post(hr, honour);
  const { id, ...posted } = await post(manager, honour);
  expect(posted).toMatchObject({ ...honour, honoree: { fullName: worker.fullName } });
  expect(await inbox(worker)).toMatchObject([
    { kind: 'feed.recognised', subject: { title: 'Star', path: `/posts/${id}` } },
    { actor: { id: hr.id } },
  ]);
});

test('reactions at once are all counted, one for each person', async () => {
  const { company, hr } = await setUp();
  const people = await Promise.all(range(6).map(() => company.hire()));
  const params = { id: (await post(hr, { text: 'Hello' })).id };
  const react = (person, reaction) =>
    person.call('PUT /posts/:id/reaction', { params, body: { reaction } });

  await Promise.all([...people, ...people].map((person) => react(person, 'like')));
  await react(people[0], null);
  expect(await react(people[1], 'love')).toMatchObject({ myReaction: 'love' });
  const { reactionCounts, myReaction } = await hr.call('GET /posts/:id', { params });
  expect([reactionCounts, myReaction]).toEqual([{ like: 4, love: 1 }, null]);
});

test('the author or HR deletes a post, with its comments and notifications', async () => {
  const { company, hr } = await setUp();
  const [author, manager] = [await company.hire(), await company.hire({ role: 'manager' })];
  const params = { id: (await post(author, { text: 'Something rude' })).id };
  const body = { parentType: 'post', parentId: params.id, text: 'Hm' };
  await manager.call('POST /comments', { body });
  expect(await inbox(author)).toMatchObject([{ kind: 'feed.commented' }]);
  expect(await manager.call('GET /posts/:id', { params })).toMatchObject({
    commentCount: 1,
    actions: [],
  });

  expect(await manager.refusal('DELETE /posts/:id', { params })).toMatchObject({ status: 403 });
  await hr.call('DELETE /posts/:id', { params });
  expect(await inbox(author)).toEqual([]);
  expect(await company.db().selectFrom('comments').select('id').execute()).toEqual([]);
  const entries = company.db().selectFrom('auditEntries').selectAll();
  const entry = await entries.where('action', '=', 'post.removed').executeTakeFirst();
  expect(entry).toMatchObject({ actorId: hr.id, subjectName: author.fullName });
  expect(JSON.stringify(entry)).not.toContain('rude');
});
