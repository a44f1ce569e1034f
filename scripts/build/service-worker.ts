import { fromRoot } from '../lib/root';
import { Failure } from '../lib/run';

/** Writes sw.js into an exported web build, with the list of that build's files inside it. */
export async function writeServiceWorker(folder: string) {
  // Loaded only now, because a start with nothing to build should not wait for them.
  const { getManifest } = await import('workbox-build');
  const { build } = await import('tsdown');

  const { manifestEntries, warnings } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The PDF viewer is large, and needs a connection anyway. This replaces Workbox's own list,
    // which skips node_modules, the name that Expo gives to libraries' images.
    globIgnores: ['**/pdfjs-dist/**', '**/pdf-pages-*.js'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 20_000_000,
  });
  if (warnings.length > 0) throw new Failure(warnings.join('\n'));

  await build({
    config: false,
    entry: fromRoot('scripts/service-worker/sw.ts'),
    outDir: folder,
    outputOptions: { entryFileNames: 'sw.js' },
    format: 'iife',
    platform: 'browser',
    target: 'es2020',
    define: {
      BUILD_FILES: JSON.stringify(manifestEntries),
      'process.env.NODE_ENV': '"production"',
    },
    minify: true,
    clean: false,
    dts: false,
    logLevel: 'error',
  });
}
