// Runs before anything is installed, so it is plain JavaScript and imports only Node.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const INSTALLED = 'node_modules/.package-lock.json';

const packagesOf = (lockfile) => JSON.parse(readFileSync(lockfile, 'utf8')).packages;

function matchesLockfile() {
  const installed = packagesOf(INSTALLED);
  return Object.entries(packagesOf('package-lock.json'))
    .filter(([path, wanted]) => path.includes('node_modules/') && !wanted.optional)
    .every(([path, wanted]) => path in installed && installed[path].version === wanted.version);
}

/** Without the packages' scripts: each command builds what it needs, beside its other work. */
function npm(command) {
  const line = `npm ${command} --include=dev --ignore-scripts`;
  const { status } = spawnSync(line, { shell: true, stdio: 'inherit' });
  process.exit(status ?? 1);
}

const [major, minor] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19)) {
  console.error(`AllOne needs Node 20.19 or later. This is ${process.versions.node}.`);
  process.exit(1);
}

if (!existsSync(INSTALLED)) npm('ci');
if (!matchesLockfile()) npm('install --no-save');
