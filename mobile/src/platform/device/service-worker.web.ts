/** Lets the web app start offline. Browsers offer this over HTTPS and on localhost only. */
export function registerServiceWorker() {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.register('/sw.js').catch((error: unknown) => {
    console.warn('The app will not start offline', error);
  });
}
