import path from 'node:path';

/** The folder under each workspace's src that holds one folder per feature. */
export const FEATURES_FOLDER = { domain: '', server: 'modules', mobile: 'features' };

/** The folders where the features are put together. */
const COMPOSITION = {
  domain: ['contract'],
  server: ['app', 'cli', 'sample', 'testing'],
  mobile: ['app', 'testing'],
};

const ALIAS = { domain: '@allone/domain/', server: '#', mobile: '@/' };

/**
 * Says where a path, given from the repository's root, stands in the architecture: its workspace,
 * its top folder under src and, inside a feature, that feature and the file's name there.
 */
export function placeOf(file) {
  const [workspace, src, ...parts] = file.replace(/(\.(web|native))?\.[jt]sx?$/, '').split('/');
  if (!Object.hasOwn(FEATURES_FOLDER, workspace) || src !== 'src') return undefined;

  const [folder] = parts;
  const place = { workspace, folder, composes: COMPOSITION[workspace].includes(folder) };
  const featuresFolder = FEATURES_FOLDER[workspace];
  if (place.composes || (featuresFolder && folder !== featuresFolder)) return place;

  const [feature, ...inside] = featuresFolder ? parts.slice(1) : parts;
  return { ...place, feature, entry: inside.join('/') || 'index' };
}

/** The place that an import in `file` leads to, or nothing for a library. */
export function placeOfImport(file, specifier) {
  if (specifier.startsWith('.')) return placeOf(path.posix.join(file, '..', specifier));
  const [workspace] = file.split('/');
  const alias = ALIAS[workspace];
  if (!specifier.startsWith(alias)) return undefined;
  return placeOf(`${workspace}/src/${specifier.slice(alias.length)}`);
}

export const isTest = (file) => /\.test\.[jt]sx?$/.test(file);
