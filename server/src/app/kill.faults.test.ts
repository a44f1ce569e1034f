import { expect, onTestFinished, test } from 'vitest';
import { addOffice } from '#testing/index';
import { createPhone, expectStoredOnce, Refused } from '#testing/mixed-load';
import { createCompanyIn, startServerProcess } from '#testing/server-process';
import { createTestStore } from '#testing/test-store';

const ROUNDS = 20;
const ENGINES = [
  ['SQLite', ''],
  ['PostgreSQL', process.env.TEST_DATABASE_URL],
];

async function setUpPhones(postgresUrl) {
  const { env, remove } = await createTestStore(postgresUrl);
  onTestFinished(remove);
  const server = await startServerProcess(env);
  const { company, hr, workers } = await createCompanyIn(env, server, 6);
  await addOffice(company);
  const phones = await Promise.all(workers.map((worker) => createPhone(server, worker, hr.id)));

  async function writesTo(server) {
    const sockets = await Promise.all(workers.map((worker) => server.as(worker).connect()));
    return phones.flatMap((phone, index) => Object.values(phone.writesTo(server, sockets[index])));
  }
  return { env, server, phones, writesTo };
}

/** Keeps every write going. The signal comes once each has been acknowledged, and that many more. */
async function interrupt(server, writes, signal, after) {
  let exited;
  let acknowledged = 0;
  const unanswered = new Set(writes);
  async function keepWriting(write) {
    for (;;) {
      await write();
      unanswered.delete(write);
      if (unanswered.size === 0 && ++acknowledged === after) exited = server.signal(signal);
    }
  }
  const ends = await Promise.all(writes.map((write) => keepWriting(write).catch((error) => error)));
  expect(ends.filter((error) => error instanceof Refused)).toEqual([]);
  expect(acknowledged).toBeGreaterThanOrEqual(after);
  return exited;
}

test.for(ENGINES)('on %s, twenty kills under load lose and double nothing', async ([, url]) => {
  const { env, phones, writesTo, ...first } = await setUpPhones(url);
  let { server } = first;
  for (let round = 0; round < ROUNDS; round++) {
    await interrupt(server, await writesTo(server), 'SIGKILL', 1 + ((round * 37) % 101));
    server = await startServerProcess(env);
  }

  // What the last kill left in doubt is settled by one more try, as a phone would.
  await Promise.all((await writesTo(server)).map((write) => write()));
  await expectStoredOnce(env, phones);
});

test.for(ENGINES)('on %s, a server told to stop answers all that it stored', async ([, url]) => {
  const { env, server, phones, writesTo } = await setUpPhones(url);
  expect(await interrupt(server, await writesTo(server), 'SIGTERM', 300)).toBe(0);
  await expectStoredOnce(env, phones);
  expect(server.output()).not.toContain('"level":50');
});
