/** A fatal error ends the app once the handler has settled. */
export function onUncaughtError(handler: (error: unknown) => Promise<void>) {
  const usualHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    void handler(error).finally(() => usualHandler(error, isFatal));
  });
}
