import { listen } from '#app/listen';
import { openApp } from '#app/open-app';
import { readConfig } from '#platform/config';
import { runSweeps } from '#platform/jobs/sweeps';
import { createLog } from '#platform/log';
import { createApiClient } from './api-client';
import { connectSocket, type TestSocket } from './socket-client';
import { createTestClock } from './test-clock';
import { createTestCompany } from './test-company';
import { createTestStore } from './test-store';

export interface TestServerOptions {
  /** Where the clock stands. By default Tuesday 12 January 2027, 08:00 in the default zone. */
  now?: string;
  webRoot?: string;
  /** Settings, as the server reads them from its environment. */
  env?: Record<string, string>;
  /** Keeps SQLite in a file, which a restart or a second process needs. */
  onDisk?: boolean;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on a free port, with an empty store and a clock that the test moves. */
export async function startTestServer(options: TestServerOptions = {}) {
  const clock = createTestClock(options.now ?? '2027-01-12T08:00:00+07:00');
  const store = await createTestStore(process.env.TEST_DATABASE_URL, { reused: true });
  // The clock stands still, so a minute's allowance of calls would never come back.
  const env = { ...store.env, PORT: '0', RATE_LIMIT_SCALE: '1000', ...options.env };
  const config = readConfig(env);
  if (config.store.kind === 'sqlite' && !options.onDisk) config.store = { kind: 'memory' };

  const logLines: string[] = [];
  const log = createLog('debug', {
    write(line) {
      logLines.push(line);
      if (line.startsWith('{"level":50')) console.error(line);
    },
  });

  let app = await openApp(config, { clock, log });
  let listening = await listen(app, options.webRoot);
  config.port = Number(new URL(listening.url).port);
  const sockets: TestSocket[] = [];
  let companies = 0;

  const host = {
    url: listening.url,
    get services() {
      return app.services;
    },
    async connect(token?: string) {
      const socket = await connectSocket(host.url, token);
      sockets.push(socket);
      return socket;
    },
  };

  async function stop() {
    await listening.close();
    await app.close();
  }

  return Object.assign(host, {
    clock,
    env,
    logLines,
    app: () => app,
    /** Calls the API with that token, or with none. */
    client: (token?: string) =>
      createApiClient(
        () => host.url,
        () => token,
      ),
    sweep: () => runSweeps(app.services, app.features),

    createCompany({ code = '', timezone = 'Asia/Ho_Chi_Minh' } = {}) {
      companies += 1;
      return createTestCompany(
        host,
        code || (companies === 1 ? 'ACME' : `CO${companies}`),
        timezone,
      );
    },

    /** Comes back on the same port. On SQLite this needs `onDisk`. */
    async restart() {
      await stop();
      app = await openApp(config, { clock, log });
      listening = await listen(app, options.webRoot);
    },

    async close() {
      for (const socket of sockets) socket.close();
      await stop();
      await store.remove();
    },
  });
}
