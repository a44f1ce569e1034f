import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { migrations } from '#platform/database/migrations/index';

/** The addresses of emptied schemas, for each PostgreSQL. Migrating takes longer than most tests. */
const spareSchemas: Record<string, string[]> = {};

// Without autovacuum no freed space is reused, so rows lie in the same order as in a new table.
const EMPTY_ALL_TABLES = /* sql */ `
set session_replication_role = replica;
do $$ declare name text; begin
  for name in
    select tablename from pg_tables where schemaname = current_schema() and tablename <> 'migrations'
  loop
    execute format('alter table %1$I set (autovacuum_enabled = off); delete from %1$I', name);
  end loop;
end $$`;

/**
 * The settings of an empty store: a schema of its own where `TEST_DATABASE_URL` is set, and
 * otherwise a folder for SQLite. Only a `reused` schema may have been migrated already.
 */
export async function createTestStore(
  serverUrl = process.env.TEST_DATABASE_URL,
  { reused = false } = {},
) {
  const dataDir = await mkdtemp(join(tmpdir(), 'allone-test-'));
  const removeFolder = () => rm(dataDir, { recursive: true, force: true });
  if (!serverUrl) return { env: { DATA_DIR: dataDir }, remove: removeFolder };

  const spare = (spareSchemas[serverUrl] ??= []);
  const url = (reused && spare.pop()) || (await createSchema(serverUrl));
  return {
    env: { DATA_DIR: dataDir, DATABASE_URL: url },
    async remove() {
      await removeFolder();
      if (!reused || !(await hasOurMigrations(url))) return;
      await runOnce(url, EMPTY_ALL_TABLES);
      spare.push(url);
    },
  };
}

/** It stays until the tests' own PostgreSQL is removed. */
async function createSchema(serverUrl: string) {
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  await runOnce(serverUrl, `create schema ${schema}`);
  const url = new URL(serverUrl);
  url.searchParams.set('options', `-c search_path=${schema}`);
  return url.href;
}

/** A test may have left the schema unused, or have added a migration. */
function hasOurMigrations(url: string) {
  return runOnce(url, 'select from migrations').then(
    ({ rowCount }) => rowCount === Object.keys(migrations).length,
    () => false,
  );
}

export async function runOnce(connectionString: string, sql: string) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return client.query(sql).finally(() => client.end());
}
