import { randomUUID } from 'node:crypto';
import { MINUTE } from '@allone/domain/calendar';
import fastifyMultipart from '@fastify/multipart';
import { once } from 'es-toolkit';
import Fastify, { type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';
import { Refusal, tooLarge } from '../errors';
import type { Feature } from '../features';
import { refusalFor } from '../refusal-for';
import type { Services } from '../services';
import { recordRequests, serveMonitoring, type Monitoring } from './monitoring';
import { describeApi } from './openapi';
import { sendSecurityHeaders } from './security-headers';
import { serveRoutes } from './serve-routes';
import { serveWebApp, usesGoogleMaps } from './web-app';

const MAX_BODY_BYTES = 1024 * 1024;

/** As long as the app gives an upload. */
const REQUEST_TIMEOUT = 10 * MINUTE;

interface HttpOptions extends Monitoring {
  trustedProxies: string[];
  webRoot: string | undefined;
}

export async function createHttp(services: Services, features: Feature[], options: HttpOptions) {
  const { trustedProxies, webRoot } = options;

  function refuse(error: unknown, request: FastifyRequest, reply: FastifyReply) {
    const where = `${request.method} ${request.routeOptions.url ?? ''}`;
    const refusal =
      unreadableRequest(error, request) ?? refusalFor(error, services.log, where, request.id);
    void reply.code(refusal.status).type('application/json').send(refusal.toReply());
  }

  const http = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    genReqId: () => randomUUID(),
    frameworkErrors: refuse,
    // A request that arrives on an open connection while the server stops is still answered.
    return503OnClosing: false,
  });
  http.setErrorHandler(refuse);
  sendSecurityHeaders(http, usesGoogleMaps(webRoot));
  recordRequests(http, services);

  // Clients label an empty body in many ways, so only a body with content must be JSON.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.removeAllContentTypeParsers();
  http.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null);
    else if (request.headers['content-type']?.startsWith('application/json')) {
      void parseJson(request, body, done);
    } else done(new Refusal(415, 'not_json', 'Send the body as application/json'));
  });
  await http.register(fastifyMultipart);

  serveMonitoring(http, services, options);
  http.get('/api/openapi.json', once(describeApi));
  serveRoutes(http, services, features);
  await serveWebApp(http, webRoot);
  return http;
}

/** Fastify's own complaints about a request, such as broken JSON or a malformed URL. */
function unreadableRequest(error: unknown, { routeOptions }: FastifyRequest) {
  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) {
    return tooLarge(`The request is larger than ${routeOptions.bodyLimit / 1024} kB`);
  }
  return statusCode < 500 ? new Refusal(statusCode, 'invalid', message) : null;
}
