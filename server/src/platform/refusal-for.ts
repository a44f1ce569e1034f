import { violationOf } from './database/violations';
import { conflict, notFound, Refusal } from './errors';
import type { Log } from './log';
import { outageOf } from './outages';

/** What the caller is told of an error. Anything unforeseen is logged, and its details kept back. */
export function refusalFor(
  error: unknown,
  log: Pick<Log, 'error'>,
  where: string,
  requestId?: string,
): Refusal {
  if (error instanceof Refusal) return error;

  const violation = violationOf(error);
  if (violation === 'duplicate') return conflict('already_exists', 'This already exists');
  if (violation === 'missingReference') return notFound('Something that this refers to was');

  log.error({ err: error, where, requestId }, 'request failed');
  switch (outageOf(error)) {
    case 'full':
      return new Refusal(507, 'storage_full', 'Not saved: the server is out of space. Try later');
    case 'unreachable':
      return new Refusal(503, 'unavailable', 'The server cannot reach its data. Try again shortly');
    default:
      return new Refusal(500, 'server_error', 'Something went wrong on the server. Try again');
  }
}
