import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { backupOf, emptyServer, restoreInto } from '#testing/backups';
import { storedFiles } from '#testing/every-route';
import { imageFile, upload } from '#testing/files';
import { createCompanyIn, startServerProcess } from '#testing/server-process';
import { createTestStore } from '#testing/test-store';
import { addOffice, fixAt, setUp } from '#testing/vitest';
import { startPostgres } from '../../../scripts/lib/postgres';
import { startSeaweedFs } from '../../../scripts/lib/seaweedfs';

// This file has a PostgreSQL to itself, since it restarts it.
let postgres, seaweedFs;
beforeAll(async () => {
  postgres = await startPostgres({ durable: false });
  seaweedFs = await startSeaweedFs();
}, 600_000);
afterAll(() => Promise.all([postgres?.stop(), seaweedFs?.stop()]));

const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 200 });

async function twoServers(settings) {
  const store = await createTestStore(postgres.url);
  onTestFinished(store.remove);
  const env = { ...store.env, ...(await seaweedFs.createBucket()), ...settings };
  // Both find an empty store, and race to migrate it.
  const [a, b] = await Promise.all([startServerProcess(env), startServerProcess(env)]);
  const { company, hr, workers } = await createCompanyIn(env, a, 2);
  await addOffice(company);

  const [worker, colleague] = workers;
  const body = { type: 'direct', memberIds: [worker.id] };
  const { id: conversationId } = await hr.call('POST /conversations', { body });
  const say = (socket, text) =>
    socket.send('message:send', { tempId: text.slice(0, 50), conversationId, text });
  return { a, b, hr, worker, colleague, conversationId, say };
}

const hears = (socket, text) => socket.next('message:new', (message) => message.text === text);
const seesPresent = (socket, count) =>
  socket.next('dashboard:update', ({ attendance }) => attendance.present === count);
const toldToFetchAll = (socket) =>
  eventually(() =>
    expect(socket.received).toContainEqual({ name: 'stale', payload: { paths: ['/'] } }),
  );

test('messages, dashboards, files, sign-outs and throttles cross between two servers', async () => {
  const { a, b, hr, worker, colleague, say } = await twoServers({ RATE_LIMIT_SCALE: '1' });
  const [onA, onB] = [await a.as(worker).connect(), await b.as(hr).connect()];

  await say(onA, 'Hello');
  await hears(onB, 'Hello');
  const longerThanANotification = '長'.repeat(3000);
  await say(onB, longerThanANotification);
  await hears(onA, longerThanANotification);

  await onB.send('dashboard:watch');
  await seesPresent(onB, 0);
  await a.as(worker).call('POST /attendance/check-in', { body: fixAt(10) });
  await seesPresent(onB, 1);

  const { key, size } = await a.as(worker).call('POST /media', { file: await imageFile() });
  const { url } = await a.as(worker).call('GET /media/:key/url', { params: { key } });
  const { pathname, search } = new URL(url, a.url);
  expect((await (await fetch(`${b.url}${pathname}${search}`)).blob()).size).toBe(size);

  await b.as(worker).call('POST /auth/logout');
  expect(await onA.closed).toBe('io server disconnect');

  const body = { ...colleague.credentials, password: 'a wrong one' };
  const guess = (index) => [a, b][index % 2].as().refusal('POST /auth/login', { body });
  const guesses = await Promise.all(Array.from({ length: 14 }, (_, index) => guess(index)));
  expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);

  expect(onB.received).not.toContainEqual({ name: 'stale', payload: { paths: ['/'] } });
  expect(await Promise.all([a.signal('SIGTERM'), b.signal('SIGTERM')])).toEqual([0, 0]);
});

test('when one server is killed, its clients carry on with the other', async () => {
  const { a, b, hr, worker, conversationId, say } = await twoServers();
  const [onA, onB] = [await a.as(worker).connect(), await b.as(hr).connect()];
  await say(onA, 'Before');
  await hears(onB, 'Before');

  const inDoubt = say(onA, 'During').catch(() => {});
  await Promise.all([a.signal('SIGKILL'), inDoubt, onA.closed]);
  await say(onB, 'Meanwhile');

  const again = await b.as(worker).connect();
  expect([await say(again, 'During'), await say(again, 'After')]).toEqual([null, null]);
  await hears(onB, 'After');
  const { items } = await b
    .as(worker)
    .call('GET /conversations/:id/messages', { params: { id: conversationId } });
  expect(items.map(({ text }) => text).sort()).toEqual(['After', 'Before', 'During', 'Meanwhile']);

  // The killed server may have stored what it never passed on.
  await toldToFetchAll(onB);
});

test('both servers recover by themselves each time PostgreSQL restarts', async () => {
  const { a, b, hr, worker, colleague, say } = await twoServers();
  const [onA, onB] = [await a.as(worker).connect(), await b.as(hr).connect()];
  await onB.send('dashboard:watch');

  for (const [round, arriving] of [worker, colleague].entries()) {
    await postgres.whileDown(async () => {
      for (const server of [a, b]) {
        expect([await server.status('/healthz'), await server.status('/readyz')]).toEqual([
          200, 503,
        ]);
        expect(await server.as(hr).refusal('GET /me')).toMatchObject({ code: 'unavailable' });
      }
      expect(await say(onA, 'Too early')).toMatchObject({ code: 'unavailable' });
    });
    for (const server of [a, b]) {
      await eventually(async () => expect(await server.status('/readyz')).toBe(200));
    }

    // Whether or not the other server is listening again yet, its dashboard must come right.
    await a.as(arriving).call('POST /attendance/check-in', { body: fixAt(10) });
    await eventually(() => seesPresent(onB, round + 1));

    let tries = 0;
    await eventually(async () => {
      await say(onA, `Back ${round} ${++tries}`);
      const heard = onB.received.filter(({ payload }) => payload.text?.startsWith(`Back ${round}`));
      expect(heard).not.toEqual([]);
    });
  }

  await postgres.whileDown(async () => {
    expect(await Promise.all([a.signal('SIGTERM'), b.signal('SIGTERM')])).toEqual([0, 0]);
  });
});

test('a bucket stores, lists and removes files, and takes part in backups', async () => {
  const bucket = await seaweedFs.createBucket();
  const { server, company, hr } = await setUp({ onDisk: true, env: { DATABASE_URL: '' } });
  await upload(hr);
  const files = await storedFiles(server, [company.id]);

  const inBucket = await emptyServer({ env: bucket });
  await restoreInto(inBucket, await backupOf(server));
  const inFolder = await emptyServer();
  await restoreInto(inFolder, await backupOf(inBucket));
  expect(await storedFiles(inBucket, [company.id])).toEqual(files);
  expect(await storedFiles(inFolder, [company.id])).toEqual(files);

  const { media } = inBucket.services;
  const moreThanAPage = Array.from({ length: 1010 }, (_, index) => `${10_000 + index}`);
  for (const name of moreThanAPage) await media.put('other', name, Buffer.from(name));
  await media.remove('other', '10000');
  await media.remove('other', 'never-there');
  expect(await media.get('other', '10000')).toBeNull();
  const listed = [];
  for await (const file of media.list('other')) listed.push(file);
  expect(listed.map(({ name }) => name)).toEqual(moreThanAPage.slice(1));
  expect(listed[0]).toEqual({ name: '10001', size: 5, modifiedAt: expect.closeTo(Date.now(), -7) });

  const refusing = await setUp({ env: { ...bucket, S3_SECRET_ACCESS_KEY: 'not the key' } });
  const refusal = await refusing.hr.refusal('POST /media', { file: await imageFile() });
  expect(refusal).toMatchObject({ status: 503, code: 'unavailable' });
});
