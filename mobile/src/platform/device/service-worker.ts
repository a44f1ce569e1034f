/** A phone has the whole app installed, so it starts offline without one. */
export const registerServiceWorker = (): void => undefined;
