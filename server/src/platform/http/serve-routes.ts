import { routes, type RouteName } from '@allone/domain/contract';
import type { RouteDefinition } from '@allone/domain/wire';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { admit, validate } from '../admission';
import type { Caller } from '../auth/caller';
import { invalid, notFound } from '../errors';
import type { Download, Feature } from '../features';
import { stagingFor } from '../features/staging';
import type { Services } from '../services';
import { readUpload, sendDownload } from './files';
import { bearerTokenOf, visitOf } from './visit';

type AnyHandler = (context: unknown, input: unknown) => Promise<unknown>;

/** Public routes have no person to count by, and a whole factory may share one address. */
const PUBLIC_CALLS_PER_MINUTE = 12_000;

/** Serves each route of the contract with the handler that a feature gives for it. */
export function serveRoutes(http: FastifyInstance, services: Services, features: Feature[]) {
  http.decorateRequest('caller', null);
  for (const name of Object.keys(routes) as RouteName[]) {
    const handler = features.find((feature) => feature.routes?.[name])?.routes?.[name];
    if (!handler) throw new Error(`No feature handles the route ${name}`);
    serveRoute(http, services, name, handler as AnyHandler);
  }
}

function serveRoute(
  http: FastifyInstance,
  services: Services,
  name: RouteName,
  handle: AnyHandler,
) {
  const definition: RouteDefinition = routes[name];
  const [method = '', path] = name.split(' ');

  // Runs before the body is read, so that strangers cannot make the server take one in.
  async function onRequest(request: FastifyRequest) {
    if (definition.access === 'public') {
      const perMinute = definition.perMinute ?? PUBLIC_CALLS_PER_MINUTE;
      return services.rateLimiter.count(`${request.ip} ${name}`, perMinute);
    }
    const key = services.tokens.readAccess(bearerTokenOf(request));
    request.setDecorator('caller', await admit(services, key, name, definition));
  }

  async function handler(request: FastifyRequest, reply: FastifyReply) {
    const input = {
      params: paramsOf(request),
      query: validate(definition.query, request.query),
      body: validate(definition.body, request.body),
      file: definition.upload && (await readUpload(request, definition.upload.maxBytes)),
      address: request.ip,
    };
    const caller = request.getDecorator<Caller | null>('caller');
    const context = caller
      ? stagingFor(services, caller, repeatableOf(request))
      : visitOf(services, request, reply);

    const result = await handle(context, input);
    reply.header('cache-control', 'no-store');
    if (definition.reply === 'file') return sendDownload(reply, result as Download);
    return definition.reply ? reply.send(result) : reply.code(204).send();
  }

  http.route({ method, url: `/api${path}`, onRequest, handler });
}

function paramsOf(request: FastifyRequest) {
  const params = request.params as Record<string, string>;
  if (Object.values(params).some((value) => !/^[\w.-]+$/.test(value))) throw notFound('Record');
  return params;
}

function repeatableOf({ headers, method, url }: FastifyRequest) {
  const idempotencyKey = headers['idempotency-key'];
  if (idempotencyKey === undefined) return undefined;
  if (typeof idempotencyKey !== 'string' || !/^[ -~]{1,128}$/.test(idempotencyKey)) {
    throw invalid('Idempotency-Key', 'Use 1 to 128 ASCII characters');
  }
  return { request: `${method} ${url.slice(0, 300)}`, idempotencyKey };
}
