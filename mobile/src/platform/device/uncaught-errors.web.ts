export function onUncaughtError(handler: (error: unknown) => Promise<void>) {
  addEventListener('error', ({ error }) => void handler(error));
  addEventListener('unhandledrejection', ({ reason }) => void handler(reason));
}
