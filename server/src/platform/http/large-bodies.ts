import { finished } from 'node:stream/promises';
import { noop } from 'es-toolkit';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Services } from '../services';

/** No more than an open connection holds anyway. */
const SMALL_BODY_BYTES = 16 * 1024;

/** The most that the JSON parser will take in. It leaves uploads alone. */
function bytesToParse({ headers, routeOptions }: FastifyRequest) {
  if (headers['content-type']?.startsWith('multipart/form-data;')) return 0;
  const stated = headers['transfer-encoding'] ? Infinity : Number(headers['content-length'] ?? 0);
  return stated > SMALL_BODY_BYTES ? Math.min(stated, routeOptions.bodyLimit) : 0;
}

/** Leaves a large body unread until its company has room for it, which it keeps until answered. */
export function waitForRoom(
  { turns }: Services,
  companyId: string,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const bytes = bytesToParse(request);
  if (bytes === 0) return undefined;
  const over = finished(reply.raw).catch(noop);
  return new Promise<void>((begin, refuse) => {
    function occupy() {
      begin();
      return over;
    }
    turns.bodyBytes(companyId, occupy, bytes).catch(refuse);
  });
}
