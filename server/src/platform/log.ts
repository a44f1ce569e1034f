import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

/** Drivers attach the failing row or statement to an error, and those may hold users' text. */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { message: 'Something other than an Error was thrown' };
  return { code: 'code' in error ? error.code : undefined, stack: error.stack };
}

export function createLog(level: string, destination?: DestinationStream): Log {
  return pino({ level, serializers: { err: describeError } }, destination);
}
