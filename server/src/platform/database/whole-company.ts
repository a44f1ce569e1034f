import { setTimeout as sleep } from 'node:timers/promises';
import type { QueryCreator } from 'kysely';
import { companyTables, type CompanyTable } from './catalogue';
import type { Database } from './database';
import type { UnscopedDb } from './handle';
import { toSqlName } from './names';

export type AnyRow = Record<string, unknown>;

export const untyped = (db: UnscopedDb) => db as unknown as QueryCreator<Record<string, AnyRow>>;

const MANY_ROWS = 10_000;

/** Long enough for a server that waits for SQLite's one write lock to get it. */
const PAUSE_MS = 50;

export async function countRows(db: UnscopedDb, companyIds: string[]) {
  let total = 0;
  for (const { name, owner } of await companyTables()) {
    const { count } = await untyped(db)
      .selectFrom(name)
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .where(owner, 'in', companyIds)
      .executeTakeFirstOrThrow();
    total += count;
  }
  return total;
}

function deleteFrom(db: UnscopedDb, { name, owner }: CompanyTable, companyId: string) {
  return untyped(db).deleteFrom(name).where(owner, '=', companyId).executeTakeFirstOrThrow();
}

/** `db` must belong to the engine's `load`. */
export async function deleteRows(db: UnscopedDb, companyId: string) {
  for (const table of (await companyTables()).toReversed()) await deleteFrom(db, table, companyId);
}

/**
 * Commits a table at a time, so that other companies can write in between. A table refers only to
 * older ones, so what is left fits together at each step.
 */
export async function eraseRows({ engine, load }: Database, companyId: string) {
  for (const table of (await companyTables()).toReversed()) {
    const { numDeletedRows } = await load((db) => deleteFrom(db, table, companyId));
    if (numDeletedRows < MANY_ROWS) continue;
    if (engine.name === 'sqlite') await sleep(PAUSE_MS);
    // Or deleting each person would search all of these dead rows for a reference to them.
    else await engine.reader.script(`vacuum (analyze) ${toSqlName(table.name)}`);
  }
}
