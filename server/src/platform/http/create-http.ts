import fastifyMultipart from '@fastify/multipart';
import { once } from 'es-toolkit';
import Fastify, { type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';
import { Refusal, tooLarge } from '../errors';
import type { Feature } from '../features';
import { refusalFor } from '../refusal-for';
import type { Services } from '../services';
import { describeApi } from './openapi';
import { serveRoutes } from './serve-routes';
import { serveWebApp } from './web-app';

const MAX_BODY_BYTES = 1024 * 1024;

export async function createHttp(services: Services, features: Feature[], webRoot?: string) {
  function refuse(error: unknown, request: FastifyRequest, reply: FastifyReply) {
    const where = `${request.method} ${request.routeOptions.url ?? ''}`;
    const refusal = unreadableRequest(error) ?? refusalFor(error, services.log, where);
    void reply.code(refusal.status).type('application/json').send(refusal.toReply());
  }

  const http = Fastify({ bodyLimit: MAX_BODY_BYTES, frameworkErrors: refuse });
  http.setErrorHandler(refuse);
  http.addHook('onRequest', (_request, reply, done) => {
    reply.header('x-content-type-options', 'nosniff');
    done();
  });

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

  http.get('/healthz', () => ({ status: 'ok' }));
  http.get('/api/openapi.json', once(describeApi));
  serveRoutes(http, services, features);
  await serveWebApp(http, webRoot);
  return http;
}

/** Fastify's own complaints about a request, such as broken JSON or a malformed URL. */
function unreadableRequest(error: unknown) {
  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) return tooLarge('The request is larger than 1 MB');
  return statusCode < 500 ? new Refusal(statusCode, 'invalid', message) : null;
}
