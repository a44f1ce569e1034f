import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

/**
 * The settings of an empty store: a schema of its own where `TEST_DATABASE_URL` is set, and
 * otherwise a folder for SQLite.
 */
export async function createTestStore(serverUrl = process.env.TEST_DATABASE_URL) {
  const dataDir = await mkdtemp(join(tmpdir(), 'allone-test-'));
  const removeFolder = () => rm(dataDir, { recursive: true, force: true });
  if (!serverUrl) return { env: { DATA_DIR: dataDir }, remove: removeFolder };

  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  await runOnce(serverUrl, `create schema ${schema}`);
  const url = new URL(serverUrl);
  url.searchParams.set('options', `-c search_path=${schema}`);
  return {
    env: { DATA_DIR: dataDir, DATABASE_URL: url.href },
    async remove() {
      await Promise.all([runOnce(serverUrl, `drop schema ${schema} cascade`), removeFolder()]);
    },
  };
}

export async function runOnce(connectionString: string, sql: string) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(sql).finally(() => client.end());
}
