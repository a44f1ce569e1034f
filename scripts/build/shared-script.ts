import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Failure } from '../lib/run';

const SHARED_SCRIPT = /<script src="([^"]+\/__common-\w+\.js)" defer><\/script>/;

/**
 * Expo has the page wait for whatever any two screens share. The first screens need none of it, so
 * the page only names that script, and the app loads it with the first screen that does.
 */
export async function deferSharedScript(folder: string) {
  const file = path.join(folder, 'index.html');
  const page = await readFile(file, 'utf8');
  const [tag, source] = SHARED_SCRIPT.exec(page) ?? [];
  if (!tag) throw new Failure('The exported page has no shared script to defer.');
  const name = `<meta name="shared-script" content="${source}" />`;
  await writeFile(file, page.replace(tag, '').replace('</head>', `${name}</head>`));
}
