import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../errors';

/** The bundler puts a hash of the content in these files' names. */
const hashedFile = /[.-][0-9a-f]{32}\./;

/** The build leaves this file when it was given a Maps key. */
export function usesGoogleMaps(webRoot: string | undefined) {
  return webRoot !== undefined && existsSync(join(webRoot, '.google-maps'));
}

/** Serves the web build, and its page for any address that the app's own router may know. */
export async function serveWebApp(http: FastifyInstance, webRoot: string | undefined) {
  const built = webRoot !== undefined && existsSync(webRoot);
  if (built) {
    await http.register(fastifyStatic, { root: webRoot, preCompressed: true, cacheControl: false });
  }

  http.addHook('onSend', (request, reply, _payload, done) => {
    if (!reply.hasHeader('cache-control')) {
      const lasting = reply.statusCode === 200 && hashedFile.test(request.url);
      reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    }
    done();
  });

  http.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!built || !wantsPage || request.url.startsWith('/api/')) throw notFound('Route');
    return reply.sendFile('index.html');
  });
}
