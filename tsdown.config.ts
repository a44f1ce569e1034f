import path from 'node:path';
import { globSync } from 'tinyglobby';
import { defineConfig } from 'tsdown';
import { withSharedShapes } from './scripts/build/shared-shapes';

// Every file lands in dist itself, so `./name.worker.js` is right from whichever chunk asks.
const workers = globSync('server/src/**/*.worker.ts').map((file) => [
  path.basename(file, '.ts'),
  file,
]);

export default defineConfig({
  entry: { allone: 'server/src/cli/main.ts', ...Object.fromEntries(workers) },
  platform: 'node',
  target: 'node20.19',
  tsconfig: 'server/tsconfig.json',
  fixedExtension: false,
  clean: ['dist/*.js'],
  dts: false,
  plugins: [{ name: 'shared-shapes', renderChunk: withSharedShapes }],
  // Only our own code is bundled: a library that package.json does not list fails the build.
  deps: { onlyBundle: [] },
});
