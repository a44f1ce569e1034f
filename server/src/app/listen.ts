import { OperatorError } from '#platform/errors';
import { createHttp } from '#platform/http/create-http';
import { repeat } from '#platform/jobs/repeat';
import { runSweeps, SWEEP_EVERY_MS } from '#platform/jobs/sweeps';
import { serveSockets } from '#platform/realtime/serve-sockets';
import type { App } from './open-app';

/** Serves the API, the sockets and the web build from one port, and starts the timed work. */
export async function listen({ config, services, features }: App, webRoot?: string) {
  const http = await createHttp(services, features, webRoot);
  const stopSockets = serveSockets(http.server, services, features);
  const stopSweeps = repeat(SWEEP_EVERY_MS, services.log, () => runSweeps(services, features));

  async function close() {
    await Promise.all([stopSweeps(), stopSockets()]);
    await http.close();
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
