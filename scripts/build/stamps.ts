import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fromRoot } from '../lib/root';
import { secondsSince } from '../lib/run';

interface Part {
  name: string;
  /** A file that the build leaves behind. */
  output: string;
  /** Describes the inputs as they are now. */
  stamp: string;
  /** The stamp of another build that would do as well. */
  alsoFresh?: string;
  build(): Promise<void>;
}

export async function buildIfStale({ name, output, stamp, alsoFresh, build }: Part) {
  const stampFile = fromRoot('.cache/build', `${name}.stamp`);
  if (existsSync(output) && existsSync(stampFile)) {
    const built = await readFile(stampFile, 'utf8');
    if (built === stamp || built === alsoFresh) return;
  }

  console.log(`Building the ${name}…`);
  const startedAt = performance.now();
  await mkdir(path.dirname(stampFile), { recursive: true });
  await rm(stampFile, { force: true });
  await build();
  await writeFile(stampFile, stamp);
  console.log(`Built the ${name} in ${secondsSince(startedAt)}.`);
}
