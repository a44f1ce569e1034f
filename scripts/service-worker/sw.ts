import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;
declare const BUILD_FILES: PrecacheEntry[];

const SERVER_PATHS = [/^\/(api|socket\.io|healthz|readyz|metrics)([/?]|$)/];

/**
 * A new build waits, because an open tab still loads screens from the old one and may hold typed
 * text. It takes over when the last tab is closed or reloaded.
 */
async function handOverToNewBuild(request: Request): Promise<boolean> {
  const { waiting } = self.registration;
  const isReload = request.cache === 'no-cache' || request.cache === 'reload';
  if (!waiting || !isReload || (await self.clients.matchAll()).length > 1) return false;
  waiting.postMessage('take-over');
  return true;
}

registerRoute(
  new NavigationRoute(
    async (options) =>
      (await handOverToNewBuild(options.request))
        ? new Response('', { headers: { 'Content-Type': 'text/html', Refresh: '0' } })
        : createHandlerBoundToURL('/index.html')(options),
    { denylist: SERVER_PATHS },
  ),
);
precacheAndRoute(BUILD_FILES);
clientsClaim();

self.addEventListener('message', (event) => {
  if (event.data === 'take-over') event.waitUntil(self.skipWaiting());
});
