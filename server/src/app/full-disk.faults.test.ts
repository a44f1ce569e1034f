import { execFileSync } from 'node:child_process';
import { chown, mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { allone } from '#testing/command-line';
import { addOffice } from '#testing/index';
import { createPhone, expectStoredOnce } from '#testing/mixed-load';
import { createCompanyIn, startServerProcess } from '#testing/server-process';
import { temporaryFolder } from '#testing/temporary-folder';
import { runOnce } from '#testing/test-store';
import { startPostgres, unprivilegedAccount } from '../../../scripts/lib/postgres';

const DISK_BYTES = 32 * 1024 * 1024;

async function smallDisk() {
  const folder = await temporaryFolder();
  execFileSync('mount', ['-t', 'tmpfs', '-o', `size=${DISK_BYTES}`, 'tmpfs', folder]);
  onTestFinished(() => void execFileSync('umount', ['--lazy', folder]));
  const filler = join(folder, 'filler');
  return {
    folder,
    fill: () => expect(writeFile(filler, Buffer.alloc(DISK_BYTES))).rejects.toThrow('ENOSPC'),
    free: () => rm(filler),
  };
}

/** Only its tables are on the disk. PostgreSQL stops when its own log has no room, like any outage. */
async function postgresOn({ folder }) {
  const postgres = await startPostgres({ durable: true });
  onTestFinished(postgres.stop);
  const { uid, gid } = unprivilegedAccount();
  const tables = join(folder, 'tables');
  await mkdir(tables);
  await chown(tables, uid, gid);
  await runOnce(postgres.url, `create tablespace small location '${tables}'`);
  await runOnce(postgres.url, 'alter database postgres set default_tablespace = small');
  return { DATABASE_URL: postgres.url };
}

test.for([
  ['SQLite', async () => ({})],
  ['PostgreSQL', postgresOn],
])(
  'on %s, a full disk is told plainly, and space is all it takes to recover',
  async ([, store]) => {
    const disk = await smallDisk();
    const env = { DATA_DIR: join(disk.folder, 'data'), ...(await store(disk)) };
    const server = await startServerProcess(env);
    const { company, hr, workers } = await createCompanyIn(env, server, 1);
    await addOffice(company);
    const phone = await createPhone(server, workers[0], hr.id);
    const writes = Object.values(phone.writesTo(server, await server.as(workers[0]).connect()));
    const eachOnce = () => Promise.all(writes.map((write) => write()));
    await eachOnce();

    await disk.fill();
    async function untilRefused(write) {
      for (let tries = 0; tries < 2000; tries++) await write();
    }
    const ends = await Promise.all(writes.map((write) => untilRefused(write).catch(String)));
    expect(ends).toEqual(writes.map(() => 'Error: storage_full'));
    const file = { name: 'notes.txt', bytes: 'x'.repeat(100_000) };
    expect(await hr.refusal('POST /media', { query: { kind: 'file' }, file })).toEqual({
      status: 507,
      code: 'storage_full',
      message: 'Not saved: the server is out of space. Try later',
    });
    expect((await hr.call('GET /users')).items).toHaveLength(2);

    const backup = await allone(env, 'backup', join(disk.folder, 'backup.tar.gz'));
    expect(backup.exitCode).toBe(1);
    expect(backup.stderr).toMatch(/allone: .*(no space|full).*\n$/i);

    await disk.free();
    await eachOnce();
    await server.signal('SIGKILL');
    await expectStoredOnce(env, [phone]);
  },
);
