// npm run lint -- [paths] [--fix]
import { existsSync } from 'node:fs';
import { copyFile, rename, rm } from 'node:fs/promises';
import { fingerprint } from './lib/fingerprint';
import { fromRoot } from './lib/root';
import { main, run } from './lib/run';

await main(async (args) => {
  // ESLint notices a changed configuration, but not a changed rule of our own.
  const cache = fromRoot('.cache', `eslint-${fingerprint(['scripts/eslint/**'])}`);
  // Only a clean run is remembered. A cycle can be mended in another file, and a cached complaint
  // would outlive that.
  const draft = `${cache}.${process.pid}`;
  if (existsSync(cache)) await copyFile(cache, draft);
  try {
    await run('eslint', ['--max-warnings=0', '--cache', `--cache-location=${draft}`, ...args]);
    if (existsSync(draft)) await rename(draft, cache);
  } finally {
    await rm(draft, { force: true });
  }
  await run('oxlint', ['--type-aware', '--no-error-on-unmatched-pattern', ...args]);
});
