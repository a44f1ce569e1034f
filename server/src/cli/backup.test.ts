import { execFileSync } from 'node:child_process';
import { open, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { contentsOf, emptyServer, restoreInto } from '#testing/backups';
import { allone } from '#testing/command-line';
import { upload } from '#testing/files';
import { temporaryFolder } from '#testing/temporary-folder';
import { setUp } from '#testing/vitest';

test('the commands report, refuse to overwrite, and replace one company when told to', async () => {
  const { server, company, hr } = await setUp({ onDisk: true });
  const neighbour = await server.createCompany();
  await upload(hr);
  const before = await contentsOf(server, [company.id]);
  const file = join(await temporaryFolder(), 'all.tar.gz');

  const backup = await allone(server.env, 'backup', file);
  expect(backup.stdout).toMatch(/^Backed up ACME, CO2 to .*: \d+ rows, 2 files/);
  expect(backup.stderr).toContain('Copying files: 2 of 2');
  expect(execFileSync('tar', ['-tzf', file], { encoding: 'utf8' })).toContain('allone.sqlite');

  for (const { hr } of [company, neighbour]) {
    await hr.call('POST /departments', { body: { name: 'Newer' } });
  }
  const neighbours = await contentsOf(server, [neighbour.id]);
  const [again, unasked] = await Promise.all([
    allone(server.env, 'backup', file),
    allone(server.env, 'restore', file),
  ]);
  expect(again).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('exists already') });
  expect(unasked).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('has ACME, CO2') });
  expect((await hr.call('GET /departments')).items).toHaveLength(2);

  const replaced = await allone(server.env, 'restore', file, '--company', 'acme', '--replace');
  expect(replaced.stdout).toContain('Restored ACME');
  expect(await contentsOf(server, [company.id])).toEqual(before);
  expect(await contentsOf(server, [neighbour.id])).toEqual(neighbours);
});

test('a backup that lacks a file fails and names it, but keeps all the rest', async () => {
  const { server, company, hr } = await setUp({ onDisk: true });
  const [lost] = [await upload(hr), await upload(hr)];
  await server.services.media.remove(company.id, lost);
  const file = join(await temporaryFolder(), 'all.tar.gz');

  const backup = await allone(server.env, 'backup', file);
  expect(backup).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(lost) });
  const check = await allone(server.env, 'restore', file, '--check');
  expect(check).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('lacks 1 of') });

  const target = await emptyServer();
  await restoreInto(target, file);
  expect(await contentsOf(target, [company.id])).toEqual(await contentsOf(server, [company.id]));
});

test('an interrupted backup leaves no copy of the data behind', async () => {
  const { server, company, hr } = await setUp({ onDisk: true });
  // A pipe in place of a file holds the backup up once it has begun to write the archive.
  const pipe = join(server.env.DATA_DIR, 'media', company.id, await upload(hr));
  await rm(pipe);
  execFileSync('mkfifo', [pipe]);
  const folder = await temporaryFolder();

  const backup = allone({ ...server.env, TMPDIR: folder }, 'backup', join(folder, 'all.tar.gz'));
  const beingRead = await open(pipe, 'w');
  backup.signal('SIGHUP');
  await beingRead.close();
  expect((await backup).exitCode).toBe(129);
  expect((await readdir(folder)).filter((name) => !name.startsWith('tsx-'))).toEqual([]);
});
