import { createHash, timingSafeEqual } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import type { Caller } from '../auth/caller';
import { accessRefused } from '../errors';
import type { Services } from '../services';
import { bearerTokenOf } from './visit';

export interface Monitoring {
  metricsToken: string | undefined;
  /** Why this process should get no requests now, or null if it should. */
  notReadyBecause(): Promise<string | null>;
}

const digest = (text: string) => createHash('sha256').update(text).digest();

export function serveMonitoring(http: FastifyInstance, services: Services, monitoring: Monitoring) {
  http.get('/healthz', () => ({ status: 'ok' }));

  http.get('/readyz', async (_request, reply) => {
    const reason = await monitoring.notReadyBecause();
    return reason ? reply.code(503).send({ status: reason }) : { status: 'ok' };
  });

  const { metrics } = services;
  const { metricsToken } = monitoring;
  if (!metrics || !metricsToken) return;
  http.get('/metrics', async (request, reply) => {
    const allowed = timingSafeEqual(digest(bearerTokenOf(request) ?? ''), digest(metricsToken));
    if (!allowed) throw accessRefused('unauthenticated');
    return reply.type(metrics.contentType).send(await metrics.render());
  });
}

/** Names the route and not the URL, which may hold a search or a signed link. */
export function recordRequests(http: FastifyInstance, { log, metrics }: Services) {
  http.addHook('onResponse', (request, reply, done) => {
    // The router also takes a URL that is spelt with escapes.
    if ([request.routeOptions.url, request.url].some((url) => url?.startsWith('/api/'))) {
      const route = `${request.method} ${request.routeOptions.url ?? 'unknown'}`;
      const { statusCode: status, elapsedTime } = reply;
      const caller = request.getDecorator<Caller | null>('caller');
      metrics?.request(route, status, elapsedTime);
      log.info(
        {
          requestId: request.id,
          route,
          status,
          ms: Math.round(elapsedTime),
          address: request.ip,
          company: caller?.company.code,
          user: caller?.actor.id,
        },
        'request',
      );
    }
    done();
  });
}
