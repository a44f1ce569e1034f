import { destination, pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

const MAX_UNWRITTEN_BYTES = 4 * 1024 * 1024;

/** Drivers attach the failing row or statement to an error, and those may hold users' text. */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { message: 'Something other than an Error was thrown' };
  return { code: 'code' in error ? error.code : undefined, stack: error.stack };
}

/** A slow reader or a full disk costs log lines, and never holds up or ends the server. */
function standardOutput() {
  return destination({ sync: false, maxLength: MAX_UNWRITTEN_BYTES }).on('error', () => {});
}

export function createLog(level: string, output: DestinationStream = standardOutput()): Log {
  return pino({ level, serializers: { err: describeError } }, output);
}
