import { routes, type RouteName } from '@allone/domain/contract';
import { APP_VERSION_HEADER } from '@allone/domain/operations';
import type { RouteDefinition } from '@allone/domain/wire';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { admit, requireCurrentApp, validate } from '../admission';
import type { Caller } from '../auth/caller';
import { invalid, notFound } from '../errors';
import type { Download, Feature } from '../features';
import { stagingFor } from '../features/staging';
import type { Services } from '../services';
import { readUpload, sendDownload, uploadSize } from './files';
import { waitForRoom } from './large-bodies';
import { bearerTokenOf, companyVisited, visitOf } from './visit';

type AnyHandler = (context: unknown, input: unknown) => Promise<unknown>;

/** Public routes have no person to count by, and a whole factory may share one address. */
const PUBLIC_CALLS_PER_MINUTE = 12_000;
const MAX_PUBLIC_BODY_BYTES = 16 * 1024;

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
  const { upload } = definition;
  const { turns } = services;

  // Runs before the body is read, so that strangers cannot make the server take in a large one.
  async function onRequest(request: FastifyRequest, reply: FastifyReply) {
    requireCurrentApp(services, request.headers[APP_VERSION_HEADER]);
    if (definition.access === 'public') return;
    const key = services.tokens.readAccess(bearerTokenOf(request));
    const caller = await admit(services, key, name, definition);
    request.setDecorator('caller', caller);
    await waitForRoom(services, caller.company.id, request, reply);
  }

  async function inputOf(request: FastifyRequest) {
    return {
      params: paramsOf(request),
      query: validate(definition.query, request.query),
      body: validate(definition.body, request.body),
      file: upload && (await readUpload(request, upload.maxBytes)),
      address: request.ip,
    };
  }

  function answerCaller(request: FastifyRequest, caller: Caller) {
    const companyId = caller.company.id;
    async function answer() {
      const input = await inputOf(request);
      const inTurn = upload ? turns.decoding : turns.calls;
      return inTurn(companyId, () =>
        handle(stagingFor(services, caller, repeatableOf(request)), input),
      );
    }
    if (!upload) return answer();
    return turns.uploadBytes(companyId, answer, uploadSize(request, upload.maxBytes));
  }

  async function answerVisitor(request: FastifyRequest, reply: FastifyReply) {
    const visit = visitOf(services, request, reply);
    const companyId = await companyVisited(visit, request);
    const perMinute = definition.perMinute ?? PUBLIC_CALLS_PER_MINUTE;
    services.rateLimiter.count(`${request.ip} ${companyId} ${name}`, perMinute);

    const answer = async () => handle(visit, await inputOf(request));
    return name === 'POST /auth/login' ? turns.signIns(companyId, answer) : answer();
  }

  async function handler(request: FastifyRequest, reply: FastifyReply) {
    const caller = request.getDecorator<Caller | null>('caller');
    const result = await (caller ? answerCaller(request, caller) : answerVisitor(request, reply));
    reply.header('cache-control', 'no-store');
    if (definition.reply === 'file') return sendDownload(reply, result as Download);
    return definition.reply ? reply.send(result) : reply.code(204).send();
  }

  const bodyLimit = definition.access === 'public' ? MAX_PUBLIC_BODY_BYTES : undefined;
  http.route({ method, url: `/api${path}`, bodyLimit, onRequest, handler });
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
