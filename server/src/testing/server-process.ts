import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { openApp } from '#app/open-app';
import { readConfig } from '#platform/config';
import { createApiClient } from './api-client';
import { BUILT_PROGRAM } from './command-line';
import { connectSocket } from './socket-client';
import { createTestCompany, type TestPerson } from './test-company';

type Settings = Record<string, string | undefined>;

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** The built server in a process of its own, on the real clock. It ends with the test. */
export async function startServerProcess(settings: Settings) {
  const env = { PORT: '0', RATE_LIMIT_SCALE: '1000', LOG_LEVEL: 'warn', ...settings };
  const child = spawn(process.execPath, [BUILT_PROGRAM, 'serve'], { env });
  const exited = once(child, 'close').then(([exitCode]) => exitCode as number | null);
  function signal(name: NodeJS.Signals) {
    child.kill(name);
    return exited;
  }
  onTestFinished(async () => void (await signal('SIGKILL')));

  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output += text;
        const address = text.match(/serving at (\S+)/)?.[1];
        if (address) resolve(address);
      });
    }
    void exited.then(() => reject(new Error(`The server did not start: ${output}`)));
  });

  return {
    url,
    pid: child.pid,
    output: () => output,
    /** Resolves with the exit code. */
    signal,
    status: async (path: string) => (await fetch(`${url}${path}`)).status,

    /** That person's calls and sockets, sent to this process. */
    as: (person?: Pick<TestPerson, 'token'>) => ({
      ...createApiClient(
        () => url,
        () => person?.token(),
      ),
      async connect() {
        const socket = await connectSocket(url, person?.token());
        onTestFinished(socket.close);
        return socket;
      },
    }),
  };
}

/**
 * A company of that many workers in the process's store. The store is closed again here, so that a
 * killed server is the last to have had it open.
 */
export async function createCompanyIn(settings: Settings, { url }: ServerProcess, size: number) {
  const app = await openApp(readConfig(settings));
  const host = {
    url,
    services: app.services,
    connect: (token?: string) => connectSocket(url, token),
  };
  const company = await createTestCompany(host, 'ACME', zoneAtMidday());
  const workers = [];
  while (workers.length < size) workers.push(await company.hire());
  await app.close();
  return { company, hr: company.hr, workers };
}

/** So that no test on the real clock runs into the end of the company's day. */
function zoneAtMidday() {
  const hoursWest = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}
