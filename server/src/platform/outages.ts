/** The database or the media store did not answer. */
export class Unreachable extends Error {}

const outages: [RegExp, 'full' | 'unreachable'][] = [
  [/^(ENOSPC|EDQUOT|SQLITE_FULL|SQLITE_IOERR_SHMSIZE|53100)$/, 'full'],
  // Locked by another process; PostgreSQL's connection faults, shutdown and connection limit.
  [/^(SQLITE_BUSY.*|08...|57P0[123]|53300)$/, 'unreachable'],
];

/** Whether an error comes from the state of a store, and so passes when that is mended. */
export function outageOf(error: unknown) {
  if (error instanceof Unreachable) return 'unreachable';
  if (!(error instanceof Error && 'code' in error)) return undefined;
  return outages.find(([codes]) => codes.test(String(error.code)))?.[1];
}
