import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pickBy } from 'es-toolkit';
import { EXPO_ENV } from '../lib/expo';
import { fingerprint } from '../lib/fingerprint';
import { fromRoot } from '../lib/root';
import { runQuietly } from '../lib/run';
import { compileFirstScriptAhead } from './compile-hint';
import { compressFolder, firstScreenKilobytes } from './compress';
import { writeServiceWorker } from './service-worker';
import { deferSharedScript } from './shared-script';
import { buildIfStale } from './stamps';

/** A quick build leaves out the compressed copies. */
export type WebMode = 'release' | 'quick';

export const WEB_FOLDER = fromRoot('dist/web');

const INPUTS = [
  'domain/{src/**,package.json}',
  'mobile/{src,assets,public}/**',
  'mobile/{package.json,tsconfig.json,.env*,app.config.ts,metro*.js}',
  '!mobile/src/testing/**',
  'package-lock.json',
  'scripts/{build,service-worker}/**',
];

/** The settings that the app's configuration and code can read while it is built. */
function appSettings() {
  return pickBy({ ...process.env }, (_, name) =>
    /^(EXPO_PUBLIC|ALLONE|GOOGLE_MAPS)_/.test(`${name}`),
  );
}

/** Asks Expo, because the key may also come from a .env file. */
async function hasMapsKey() {
  const config = await runQuietly('expo', ['config', '--type', 'public', '--json'], {
    cwd: fromRoot('mobile'),
    env: { ...EXPO_ENV, NODE_ENV: 'production' },
  });
  return config.includes('"webMapsKey":');
}

async function exportWeb(mode: WebMode) {
  // Built aside and then moved, so that a failed build leaves the last one serving.
  const scratch = await mkdtemp(fromRoot('.cache/build/web-'));
  const folder = path.join(scratch, 'new');
  try {
    await runQuietly('expo', ['export', '--platform', 'web', '--output-dir', folder], {
      cwd: fromRoot('mobile'),
      env: { ...EXPO_ENV, NODE_ENV: 'production' },
    });
    await rm(path.join(folder, 'metadata.json'), { force: true });
    await deferSharedScript(folder);
    await compileFirstScriptAhead(folder);
    await writeServiceWorker(folder);
    // Tells the server to let Google's hosts through its content security policy.
    if (await hasMapsKey()) await writeFile(path.join(folder, '.google-maps'), '');
    if (mode === 'release') {
      await compressFolder(folder);
      const brotli = await firstScreenKilobytes(folder, 'br');
      const gzip = await firstScreenKilobytes(folder, 'gz');
      console.log(`The first screen is ${brotli} kB of scripts with Brotli, ${gzip} kB with gzip.`);
    }

    await mkdir(path.dirname(WEB_FOLDER), { recursive: true });
    if (existsSync(WEB_FOLDER)) await rename(WEB_FOLDER, path.join(scratch, 'old'));
    await rename(folder, WEB_FOLDER);
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}

export function buildWeb(mode: WebMode) {
  const inputs = fingerprint(INPUTS, appSettings());
  return buildIfStale({
    name: 'web app',
    output: path.join(WEB_FOLDER, 'index.html'),
    stamp: `${mode} ${inputs}`,
    alsoFresh: `release ${inputs}`,
    build: () => exportWeb(mode),
  });
}
