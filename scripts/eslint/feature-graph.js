import { readFileSync } from 'node:fs';
import path from 'node:path';
import { globSync } from 'tinyglobby';
import ts from 'typescript';
import { FEATURES_FOLDER, isTest, placeOfImport } from './places.js';

// Short enough that an editor, which keeps ESLint running, sees an import that was just removed.
const KEEP_MS = 10_000;
const known = new Map();

function readFeaturesUsedBy(root, workspace, feature) {
  const folder = path.posix.join(workspace, 'src', FEATURES_FOLDER[workspace], feature);
  const used = globSync(`${folder}/**/*.{ts,tsx}`, { cwd: root })
    .filter((file) => !isTest(file))
    .flatMap((file) =>
      ts
        .preProcessFile(readFileSync(path.join(root, file), 'utf8'))
        .importedFiles.map(({ fileName }) => placeOfImport(file, fileName)?.feature),
    );
  return new Set(used.filter(Boolean));
}

function featuresUsedBy(root, workspace, feature) {
  const key = `${root} ${workspace} ${feature}`;
  if (!known.has(key) || Date.now() - known.get(key).readAt > KEEP_MS) {
    known.set(key, { readAt: Date.now(), used: readFeaturesUsedBy(root, workspace, feature) });
  }
  return known.get(key).used;
}

/** The shortest chain of imports that leads from one feature to another, if there is one. */
export function chainBetween(root, workspace, from, to) {
  const chains = new Map([[from, [from]]]);
  for (const [feature, chain] of chains) {
    if (feature === to) return chain;
    for (const next of featuresUsedBy(root, workspace, feature)) {
      if (!chains.has(next)) chains.set(next, [...chain, next]);
    }
  }
  return undefined;
}
