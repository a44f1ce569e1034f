import type { Server } from 'node:http';
import type { Duplex } from 'node:stream';
import type { FastifyInstance } from 'fastify';
import { isFromNewerVersion } from '#platform/database/migrate';
import { OperatorError } from '#platform/errors';
import { createHttp } from '#platform/http/create-http';
import { serveSockets } from '#platform/realtime/serve-sockets';
import type { App } from './open-app';

/** How long a stopping server waits for requests that are under way. */
export const GRACE_MS = 20_000;

/** How long a phone has to answer its socket's goodbye. One that has lost its network never will. */
const GOODBYE_MS = 1000;

/** Serves the API, the sockets and the web build from one port. */
export async function listen(app: App, webRoot?: string) {
  const { config, database, services, features } = app;
  let stopping = false;

  async function notReadyBecause() {
    if (stopping) return 'stopping';
    return isFromNewerVersion(database.engine).then(
      (outdated) => (outdated ? 'outdated' : null),
      () => 'database_unreachable',
    );
  }

  const http = await createHttp(services, features, { ...config, webRoot, notReadyBecause });
  const stopRelay = await joinOtherProcesses(app);
  const stopSockets = serveSockets(http.server, services, features);
  const cutSilentSockets = trackSockets(http.server);

  async function close() {
    stopping = true;
    await Promise.all([drain(http), stopSockets().then(cutSilentSockets)]);
    await stopRelay?.();
  }

  const { host, port } = config;
  const url = await http.listen({ host, port }).catch(async (error: NodeJS.ErrnoException) => {
    await close();
    throw new OperatorError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is taken. Stop what is using it, or set PORT to another.`
        : `Cannot listen on ${host}:${port} (${error.code}). Check HOST and PORT.`,
    );
  });
  return { url, close };
}

async function joinOtherProcesses({ config: { store }, services }: App) {
  if (store.kind !== 'postgres') return undefined;
  const { startRelay } = await import('#platform/realtime/relay');
  return startRelay(store.url, services.realtime, services.log);
}

/** Takes no new connections, and closes each open one once its request is answered. */
async function drain(http: FastifyInstance) {
  const closeIdle = setInterval(() => http.server.closeIdleConnections(), 20);
  const giveUp = setTimeout(() => http.server.closeAllConnections(), GRACE_MS);
  await http.close();
  clearInterval(closeIdle);
  clearTimeout(giveUp);
}

/** Node waits for upgraded connections, but offers no way to close them. */
function trackSockets(server: Server) {
  const open = new Set<Duplex>();
  server.on('upgrade', (_request, socket) => {
    open.add(socket.once('close', () => open.delete(socket)));
  });

  return () => {
    const cut = setInterval(() => open.forEach((socket) => socket.destroy()), GOODBYE_MS).unref();
    server.once('close', () => clearInterval(cut));
  };
}
