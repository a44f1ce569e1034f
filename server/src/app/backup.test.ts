import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { DAY } from '@allone/domain/calendar';
import { once } from 'es-toolkit';
import { expect, test } from 'vitest';
import { copyBetween } from '#platform/database/copy-rows';
import { eraseCompany } from '#platform/erase-company';
import { backupOf, backUpTo, contentsOf, emptyServer, restoreInto } from '#testing/backups';
import { answersTo, useEveryRoute } from '#testing/every-route';
import { upload } from '#testing/files';
import { temporaryFolder } from '#testing/temporary-folder';
import { setUp } from '#testing/vitest';

const ON_SQLITE = { env: { DATABASE_URL: '' } };

test("a server moves from SQLite to the tests' engine and back, and gives the same answers", async () => {
  const first = await emptyServer(ON_SQLITE);
  const questions = await useEveryRoute(first);
  const ids = (await first.services.companies.all()).map(({ id }) => id);
  const answers = await answersTo(questions, first);
  const contents = await contentsOf(first, ids);
  expect(contents.files).not.toEqual([]);

  const second = await emptyServer();
  await restoreInto(second, await backupOf(first));
  const third = await emptyServer(ON_SQLITE);
  await restoreInto(third, await backupOf(second));

  expect(await contentsOf(third, ids)).toEqual(contents);
  expect(await answersTo(questions, second)).toEqual(answers);
});

test("one company joins another server, with its passwords and without the first one's secret", async () => {
  const { server, company, hr } = await setUp({ onDisk: true });
  const neighbour = await server.createCompany({ code: 'NEXTDOOR' });
  // More rows than one batch holds, each before the manager that it refers to.
  const { departmentId } = hr;
  await server.app().database.transaction(async (handles) => {
    for (let n = 1500; n > 300; n--) {
      const [id, managerId] = [`${n + 1000}`, n === 1500 ? null : `${n + 1001}`];
      const names = { fullName: id, sortName: id, employeeCode: id, codeKey: id };
      const facts = { role: 'employee', status: 'active', createdAt: 0, departmentId, managerId };
      const db = handles.forCompany(company.id);
      await db
        .insertInto('users')
        .values({ id, ...names, ...facts })
        .execute();
    }
  });
  const newcomer = await hr.call('POST /users', { body: { fullName: 'Đặng Thị Ánh' } });
  await Promise.all([upload(hr), upload(neighbour.hr)]);

  const file = await backupOf(server, company.id);
  const unpacked = gunzipSync(await readFile(file)).toString('latin1');
  const settings = await server
    .app()
    .database.unscoped.selectFrom('settings')
    .selectAll()
    .execute();
  expect(unpacked).toContain(company.id);
  expect(unpacked).not.toContain(neighbour.id);
  expect(unpacked).not.toContain(settings.find(({ name }) => name === 'secret').value);
  expect((await stat(file)).mode & 0o077).toBe(0);

  const target = await emptyServer();
  const resident = await target.createCompany({ code: 'RESIDENT' });
  await restoreInto(target, file);
  expect(await contentsOf(target, [company.id])).toEqual(await contentsOf(server, [company.id]));
  await resident.hr.call('GET /me');

  const { employeeCode: login, temporaryPassword: password } = newcomer;
  for (const body of [hr.credentials, { companyCode: 'ACME', login, password }]) {
    await target.client().call('POST /auth/login', { body });
  }
});

test('a backup shows one moment, whatever is written meanwhile', async () => {
  const { server, hr } = await setUp({ onDisk: true });
  const count = async (db) => (await db.selectFrom('departments').selectAll().execute()).length;
  const copy = await emptyServer(ON_SQLITE);
  await copyBetween(server.app().database, copy.app().database, async ({ from }) => {
    expect(await count(from)).toBe(1);
    await hr.call('POST /departments', { body: { name: 'Later' } });
    expect(await count(from)).toBe(1);
  });
});

test('a damaged archive is refused before anything is stored', async () => {
  const { server, company, hr } = await setUp({ onDisk: true });
  await upload(hr);
  const file = await backupOf(server);
  const whole = await readFile(file);
  const flipped = (bytes, at) => Buffer.from(bytes).fill(bytes[at] ^ 1, at, at + 1);
  const tar = gunzipSync(whole);
  const target = await emptyServer();

  for (const bytes of [
    Buffer.alloc(0),
    Buffer.from('not an archive'),
    gzipSync('not a tar'.repeat(100)),
    whole.subarray(0, whole.length >> 1),
    whole.subarray(0, -4),
    flipped(whole, whole.length >> 1),
    gzipSync(flipped(tar, tar.lastIndexOf('checksum') - 512)),
    gzipSync(tar.subarray(0, tar.lastIndexOf('checksum'))),
  ]) {
    await writeFile(file, bytes);
    await expect(restoreInto(target, file)).rejects.toThrow('is damaged');
  }
  expect(await contentsOf(target, [company.id])).toEqual({ rows: [], files: [] });
});

test('a file that is removed during a backup is not taken for lost', async () => {
  const { server, hr, clock } = await setUp({ onDisk: true });
  await upload(hr);
  const { media } = server.services;
  const { get } = media;
  clock.advance(31 * DAY);
  const swept = once(() => server.sweep());
  media.get = (...file) => swept().then(() => get(...file));
  expect(await backUpTo(server, join(await temporaryFolder(), 'a.tar.gz'))).toMatchObject({
    files: 0,
    lost: [],
  });
});

test('of two backups to one name, the later is refused and the other is whole', async () => {
  const { server, hr } = await setUp({ onDisk: true });
  await upload(hr);
  const folder = await temporaryFolder();
  const file = join(folder, 'all.tar.gz');
  const ends = await Promise.allSettled([backUpTo(server, file), backUpTo(server, file)]);
  expect(ends.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
    expect.stringContaining('exists already'),
  ]);
  expect(await readdir(folder)).toEqual(['all.tar.gz']);
  await restoreInto(await emptyServer(), file);
});

test('another company with the same code is never replaced', async () => {
  const [ours, theirs] = [await setUp({ onDisk: true }), await setUp({ onDisk: true })];
  const restoring = restoreInto(theirs.server, await backupOf(ours.server), { replace: true });
  await expect(restoring).rejects.toThrow('a different company');
  await theirs.hr.call('GET /me');
});

test('erasing a company leaves nothing of it, and all of the others', async () => {
  const { server, company, hr } = await setUp({ onDisk: true });
  const neighbour = await server.createCompany();
  await Promise.all([upload(hr), upload(neighbour.hr), company.hire({ managerId: hr.id })]);
  const neighbours = await contentsOf(server, [neighbour.id]);
  await eraseCompany(server.app().database, server.services.media, company.id);
  expect(await contentsOf(server, [company.id, neighbour.id])).toEqual(neighbours);
});
