import { fastifyCookie } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Visit } from '../features';
import type { Services } from '../services';

const REFRESH_COOKIE = 'allone_refresh';
const COOKIE_LIFE_SECONDS = 365 * 24 * 60 * 60;

export function bearerTokenOf({ headers }: FastifyRequest) {
  return headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

export function visitOf(services: Services, request: FastifyRequest, reply: FastifyReply): Visit {
  const { cookie = '', origin } = request.headers;
  return {
    services,
    bearerToken: bearerTokenOf(request),
    fromBrowser: origin !== undefined,
    refreshCookie: fastifyCookie.parse(cookie)[REFRESH_COOKIE],
    setRefreshCookie(token) {
      const header = fastifyCookie.serialize(REFRESH_COOKIE, token ?? '', {
        httpOnly: true,
        sameSite: 'strict',
        path: '/api/auth',
        // The page's own origin tells this rightly behind a proxy too.
        secure: origin?.startsWith('https:') ?? false,
        maxAge: token ? COOKIE_LIFE_SECONDS : 0,
      });
      reply.header('set-cookie', header);
    },
  };
}

const link = z.looseObject({ grant: z.string().max(200) });

const namesCompany = z.looseObject({
  companyCode: z
    .string()
    .regex(/^[ -~]{1,100}$/)
    .optional(),
  refreshToken: z.string().optional(),
});

/** The company that a public request is for, or ''. Companies that share an address count apart. */
export async function companyVisited({ services, refreshCookie }: Visit, request: FastifyRequest) {
  // A media link, whose grant starts with its company's id.
  if (request.method !== 'POST')
    return link.safeParse(request.query).data?.grant.split('.')[0] ?? '';

  const { companyCode, refreshToken } = namesCompany.safeParse(request.body).data ?? {};
  if (companyCode) return (await services.companies.withCode(companyCode))?.id ?? '';
  return services.tokens.readRefresh(refreshToken ?? refreshCookie)?.companyId ?? '';
}
