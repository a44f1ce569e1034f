// npm run dev -- [options of `expo start`]
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import getPort from 'get-port';
import { createProxyServer } from 'http-proxy-3';
import { build } from 'tsdown';
import { ensureSqliteDriver } from './build/sqlite-driver';
import { EXPO_ENV } from './lib/expo';
import { freePort } from './lib/ports';
import { fromRoot } from './lib/root';
import { Failure, main, start, stop, succeeded } from './lib/run';

const SERVER_PATHS = /^\/(api|socket\.io|healthz)([/?]|$)/;

/** One origin for the app and the API, because the refresh cookie is same-site. */
function createFrontDoor(serverPort: number, expoPort: number) {
  const proxy = createProxyServer();
  const route = ({ url = '' }: IncomingMessage) => ({
    target: `http://127.0.0.1:${SERVER_PATHS.test(url) ? serverPort : expoPort}`,
  });
  return createServer((request, response) => {
    proxy.web(request, response, route(request), () => {
      if (!response.headersSent) response.writeHead(503, { Refresh: '1' });
      response.end('Starting…');
    });
  }).on('upgrade', (request, socket, head) => {
    proxy.ws(request, socket, head, route(request), () => socket.destroy());
  });
}

/** Runs a bundle rather than the source, so that workers are found as they are in a release. */
async function serveWithReload(port: number) {
  const outDir = fromRoot('.cache/dev');
  let server: ChildProcess | undefined;
  const stopServer = async () => server && (await stop(server));
  await build({
    watch: true,
    outDir,
    clean: [`${outDir}/*`],
    logLevel: 'warn',
    async onSuccess(_config, superseded) {
      await stopServer();
      if (superseded.aborted) return;
      server = start(process.execPath, [`${outDir}/allone.js`, 'serve', '--sample'], {
        env: { PORT: `${port}`, HOST: '127.0.0.1', LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn' },
        stdio: ['ignore', 'inherit', 'inherit'],
      });
    },
  });
  return stopServer;
}

await main(async (args) => {
  await ensureSqliteDriver();
  const { PORT = '4000', HOST = '127.0.0.1' } = process.env;
  const serverPort = await freePort();
  const expoPort = await getPort({ port: 8081 });

  const frontDoor = createFrontDoor(serverPort, expoPort).listen(Number(PORT), HOST);
  await once(frontDoor, 'listening').catch(() => {
    throw new Failure(`Cannot listen on ${HOST}:${PORT}. Set PORT to a free port.`);
  });

  const stopServer = await serveWithReload(serverPort);
  const reach = HOST === '127.0.0.1' ? '--localhost' : '--lan';
  const expo = start('expo', ['start', '--port', `${expoPort}`, ...args, reach], {
    cwd: fromRoot('mobile'),
    // Makes "localhost" mean 127.0.0.1 to Expo, which is where the front door looks for it.
    env: { ...EXPO_ENV, NODE_OPTIONS: '--dns-result-order=ipv4first' },
  });
  console.log(`\nOpen http://${HOST}:${PORT}, which serves both the app and the API.\n`);

  const endedWell = await succeeded(expo);
  await stopServer();
  process.exit(endedWell ? 0 : 1);
});
