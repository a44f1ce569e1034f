import type { Log } from '../log';

/** Runs the work at intervals, never twice at once. Returns a function that stops it. */
export function repeat(everyMs: number, log: Log, work: () => Promise<void>) {
  let running: Promise<void> | null = null;

  const timer = setInterval(() => {
    running ??= work()
      .catch((error: unknown) => log.error({ err: error, where: work.name }, 'timed work failed'))
      .finally(() => (running = null));
  }, everyMs).unref();

  return async () => {
    clearInterval(timer);
    await running;
  };
}
