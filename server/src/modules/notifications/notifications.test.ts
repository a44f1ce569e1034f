import { DAY } from '@allone/domain/calendar';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { setUp } from '#testing/vitest';
import { notify, notifyEach, withdrawNotifications } from './index';

async function setUpInbox() {
  const { server, company, hr, clock } = await setUp();
  const [facts] = await server.services.companies.all();
  const asHr = (work) => server.services.transact({ company: facts, actorId: hr.id }, work);
  const post = await hr.call('POST /posts', { body: { text: 'Hello\n  all' } });
  const notice = { kind: 'feed.mentioned', subjectId: post.id };
  return { server, company, hr, clock, asHr, notice, worker: await company.hire() };
}

const unread = async (person) => (await person.call('GET /notifications/unread')).count;

test('a notification is announced after its commit, once, and never to its cause', async () => {
  const { hr, worker, asHr, notice } = await setUpInbox();
  const socket = await worker.connect();
  const failing = asHr(async (change) => {
    await notify(change, [worker.id], notice);
    throw new Error('Rolled back');
  });
  await expect(failing).rejects.toThrow('Rolled back');
  await asHr((change) => notify(change, [worker.id, worker.id, hr.id], notice));

  const params = await socket.next('notification:new');
  expect(await worker.call('GET /notifications/:id', { params })).toMatchObject({
    actor: { fullName: hr.fullName },
    subject: { title: 'Hello all', path: `/posts/${notice.subjectId}` },
    read: false,
  });
  expect([await unread(worker), await unread(hr)]).toEqual([1, 0]);
  expect(await hr.refusal('GET /notifications/:id', { params })).toMatchObject({ status: 404 });
});

test('the inbox is paged, read one by one or at once, and forgotten after 90 days', async () => {
  const { server, company, clock, worker, asHr, notice } = await setUpInbox();
  const notices = range(3).map(() => ({ ...notice, userIds: [worker.id] }));
  await asHr((change) => notifyEach(change, notices));
  clock.advance(DAY);
  await asHr((change) => notify(change, [worker.id], { ...notice, subjectId: worker.id }));

  const first = await worker.call('GET /notifications', { query: { limit: 3 } });
  const rest = await worker.call('GET /notifications', { query: { cursor: first.nextCursor } });
  const described = [...first.items, ...rest.items].map(({ subject }) => subject !== null);
  expect(described).toEqual([false, true, true, true]);

  await worker.call('POST /notifications/:id/read', { params: { id: rest.items[0].id } });
  expect(await unread(worker)).toBe(3);
  await worker.call('POST /notifications/read');
  expect(await unread(worker)).toBe(0);

  clock.advance(89 * DAY + 1);
  await server.sweep();
  const left = await company.db().selectFrom('notifications').select('id').execute();
  expect(left).toEqual([{ id: first.items[0].id }]);
});

test('very many people are told after the commit, each once, unless it is taken back', async () => {
  const { server, company, asHr, notice, worker } = await setUpInbox();
  const userIds = [];
  while (userIds.length < 110) userIds.push((await company.hire()).id);
  userIds.push(worker.id);
  const told = async (db) => (await db.selectFrom('notifications').selectAll().execute()).length;

  await asHr(async (change) => {
    await notify(change, userIds, notice);
    await withdrawNotifications(change, notice.subjectId);
  });
  await server.sweep();
  expect(await told(company.db())).toBe(0);

  const socket = await worker.connect();
  await asHr(async (change) => {
    await notify(change, userIds, notice);
    expect(await told(change.db)).toBe(100);
  });
  await socket.next('notification:new');
  expect(await told(company.db())).toBe(111);

  // As if the server had stopped right after the commit.
  await asHr((change) => notify({ ...change, afterCommit() {} }, userIds, notice));
  expect(await unread(worker)).toBe(1);
  await Promise.all([server.sweep(), server.sweep()]);
  expect([await unread(worker), await told(company.db())]).toEqual([2, 222]);
});
