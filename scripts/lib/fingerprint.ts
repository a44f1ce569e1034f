import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';
import { fromRoot, ROOT } from './root';

const NEVER_AN_INPUT = ['**/node_modules/**', '**/*.test.*', '**/__mocks__/**'];

/** A hash of the names and content of the matching files, tests aside, and of any settings. */
export function fingerprint(patterns: string[], settings: unknown = null): string {
  const hash = createHash('sha1').update(JSON.stringify(settings));
  for (const file of globSync(patterns, { cwd: ROOT, ignore: NEVER_AN_INPUT }).sort()) {
    hash.update(`\0${file}\0`).update(readFileSync(fromRoot(file)));
  }
  return hash.digest('hex');
}
