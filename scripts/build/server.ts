import { fingerprint } from '../lib/fingerprint';
import { fromRoot } from '../lib/root';
import { runQuietly } from '../lib/run';
import { ensureSqliteDriver } from './sqlite-driver';
import { buildIfStale } from './stamps';

export const SERVER_PROGRAM = fromRoot('dist/allone.js');

const INPUTS = [
  '{domain,server}/{src/**,*.json}',
  '!server/src/testing/**',
  '{package,package-lock,tsconfig.base}.json',
  'scripts/build/shared-shapes.ts',
  'tsdown.config.ts',
];

export async function buildServer() {
  await ensureSqliteDriver();
  await buildIfStale({
    name: 'server',
    output: SERVER_PROGRAM,
    stamp: fingerprint(INPUTS),
    async build() {
      await runQuietly('tsdown', []);
    },
  });
}
