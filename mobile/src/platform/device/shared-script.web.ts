type LoadScript = (path: string) => Promise<void>;

/** Metro's hook for loading a screen's script. */
const metro = globalThis as unknown as { __loadBundleAsync: LoadScript };

/**
 * What the later screens share, zod included, is one script that the build names but does not load
 * with the page. This loads it before any of them. The development server has no such script.
 */
export function loadSharedScriptOnDemand() {
  const shared = document.querySelector<HTMLMetaElement>('meta[name=shared-script]')?.content;
  if (!shared) return;
  const load = metro.__loadBundleAsync;
  metro.__loadBundleAsync = (path) => load(shared).then(() => load(path));
}
