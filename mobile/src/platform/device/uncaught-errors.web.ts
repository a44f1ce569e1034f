/** The router fetches its layouts ahead and does not wait for them, so a lost connection rejects. */
const isUnfetchedScript = (reason: unknown) =>
  reason instanceof Error && reason.name === 'AsyncRequireError';

export function onUncaughtError(handler: (error: unknown) => Promise<void>) {
  addEventListener('error', ({ error }) => void handler(error));
  addEventListener('unhandledrejection', (event) => {
    if (isUnfetchedScript(event.reason)) event.preventDefault();
    else void handler(event.reason);
  });
}
