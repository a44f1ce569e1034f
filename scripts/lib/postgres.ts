import { execFileSync, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chown, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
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
  /** Copies the cluster to a new folder, for a later server's `copyOf`. */
  saveTo(folder: string): Promise<void>;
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

interface Options {
  /** A benchmark needs it; tests run faster without waiting for the disk. */
  durable: boolean;
  /** Where another cluster was saved. Without it, the server starts empty. */
  copyOf?: string;
}

/** Unlike Node's own copy, it keeps the owner, on which PostgreSQL insists. */
async function copyCluster(from: string, to: string) {
  await runQuietly('cp', ['-a', `${from}/.`, to]);
}

/** Starts a private PostgreSQL on loopback, in a temporary folder. */
export async function startPostgres({ durable, copyOf }: Options): Promise<Postgres> {
  const programs = postgresPrograms();
  const account = unprivilegedAccount();
  const folder = await mkdtemp(path.join(tmpdir(), 'allone-postgres-'));
  const options = { ...account, cwd: folder, env: { LC_ALL: 'C' } };
  const passwordFile = path.join(folder, 'password');
  let server: ChildProcess | undefined;

  async function stopAndRemove() {
    if (server) await stop(server, 'SIGINT');
    await rm(folder, { recursive: true, force: true });
  }

  async function createCluster() {
    if (account) await chown(folder, account.uid, account.gid);
    await writeFile(passwordFile, randomUUID(), { mode: 0o644 });
    const access = ['--username=allone', '--pwfile=password', '--auth=scram-sha-256'];
    await runQuietly(
      path.join(programs, 'initdb'),
      ['--pgdata=data', '--encoding=UTF8', '--locale=C', '--no-sync', ...access],
      options,
    );
  }

  try {
    await (copyOf ? copyCluster(copyOf, folder) : createCluster());
    const password = await readFile(passwordFile, 'utf8');
    const port = await freePort();
    const settings = {
      port,
      listen_addresses: '127.0.0.1',
      unix_socket_directories: '',
      max_connections: 200,
      shared_buffers: '256MB',
      max_wal_size: durable ? '4GB' : '256MB',
      full_page_writes: durable,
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
      saveTo: (copy) => postgres.whileDown(() => copyCluster(folder, copy)),
      stop: stopAndRemove,
    };
    return postgres;
  } catch (error) {
    await stopAndRemove();
    throw error;
  }
}
