import { existsSync } from 'node:fs';
import { fromRoot } from '../lib/root';
import { runQuietly } from '../lib/run';

const DRIVER = fromRoot('node_modules/better-sqlite3/build/Release/better_sqlite3.node');

/** Fetches SQLite's driver, or compiles it where no build can be fetched. */
export async function ensureSqliteDriver() {
  if (existsSync(DRIVER)) return;
  console.log('Installing the SQLite driver…');
  await runQuietly('npm', ['rebuild', 'better-sqlite3']);
}
