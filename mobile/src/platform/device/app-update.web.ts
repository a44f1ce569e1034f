/** Without its service worker, which holds the old build, a reload fetches the new one. */
export async function updateApp() {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.unregister();
  location.reload();
}
