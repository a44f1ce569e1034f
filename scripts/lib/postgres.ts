import { execFileSync, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { globSync } from 'tinyglobby';
import which from 'which';
import { freePort } from './ports';
import { Failure, runQuietly, start, stop } from './run';

export interface Postgres {
  url: string;
  pid: number;
  /** Shuts the server down, does the work, and starts it again on the same port. */
  whileDown(work: () => Promise<void>): Promise<void>;
  /** Ends the server and removes its files. */
  stop(): Promise<void>;
}

/** The folder of PostgreSQL's programs: the setting PGBIN, Debian's newest, or PATH. */
export function postgresPrograms(): string {
  if (process.env.PGBIN) return process.env.PGBIN;
  const debian = globSync('*/bin/initdb', { cwd: '/usr/lib/postgresql', absolute: true })
    .sort((a, b) => a.localeCompare(b, 'en', { numeric: true }))
    .at(-1);
  const initdb = debian ?? which.sync('initdb', { nothrow: true });
  if (!initdb) throw new Failure('Install PostgreSQL, or set PGBIN to the folder of its initdb.');
  return path.dirname(initdb);
}

/** PostgreSQL refuses to run as root. */
export function unprivilegedAccount() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

function acceptsConnections(server: ChildProcess): Promise<void> {
  return new Promise((resolve, reject) => {
    let log = '';
    let ready = false;
    server.stderr?.setEncoding('utf8').on('data', (text: string) => {
      if (ready) return;
      log += text;
      ready = log.includes('ready to accept connections');
      if (ready) resolve();
    });
    server.once('close', () => reject(new Failure(`PostgreSQL did not start.\n${log}`)));
  });
}

/**
 * Starts a private PostgreSQL on loopback, in a temporary folder.
 * A benchmark needs it `durable`; tests run faster without waiting for the disk.
 */
export async function startPostgres({ durable }: { durable: boolean }): Promise<Postgres> {
  const programs = postgresPrograms();
  const account = unprivilegedAccount();
  const folder = await mkdtemp(path.join(tmpdir(), 'allone-postgres-'));
  const options = { ...account, cwd: folder, env: { LC_ALL: 'C' } };
  const password = randomUUID();
  let server: ChildProcess | undefined;

  async function stopAndRemove() {
    if (server) await stop(server, 'SIGINT');
    await rm(folder, { recursive: true, force: true });
  }

  try {
    if (account) await chown(folder, account.uid, account.gid);
    await writeFile(path.join(folder, 'password'), password, { mode: 0o644 });
    const access = ['--username=allone', '--pwfile=password', '--auth=scram-sha-256'];
    await runQuietly(
      path.join(programs, 'initdb'),
      ['--pgdata=data', '--encoding=UTF8', '--locale=C', '--no-sync', ...access],
      options,
    );

    const port = await freePort();
    const settings = {
      port,
      listen_addresses: '127.0.0.1',
      unix_socket_directories: '',
      max_connections: 200,
      shared_buffers: '256MB',
      max_wal_size: '4GB',
      fsync: durable,
    };
    const flags = Object.entries(settings).map(([name, value]) => `--${name}=${value}`);
    async function launch() {
      server = start(path.join(programs, 'postgres'), ['-D', 'data', ...flags], {
        ...options,
        stdio: ['ignore', 'ignore', 'pipe'],
      });
      await acceptsConnections(server);
      return Number(server.pid);
    }

    const postgres: Postgres = {
      url: `postgres://allone:${password}@127.0.0.1:${port}/postgres`,
      pid: await launch(),
      async whileDown(work) {
        if (server) await stop(server, 'SIGINT');
        await work().finally(async () => (postgres.pid = await launch()));
      },
      stop: stopAndRemove,
    };
    return postgres;
  } catch (error) {
    await stopAndRemove();
    throw error;
  }
}
