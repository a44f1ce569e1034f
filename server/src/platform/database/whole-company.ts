import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql, type QueryCreator, type SqlBool } from 'kysely';
import { companyTables, type CompanyTable } from './catalogue';
import type { UnscopedDb } from './handle';

type AnyRow = Record<string, unknown>;
type AnyDb = QueryCreator<Record<string, AnyRow>>;

/** Fewer than either engine takes in one statement. */
const VALUES_PER_BATCH = 10_000;

const untyped = (db: UnscopedDb) => db as unknown as AnyDb;

/** In the order of the primary key, and in a form that either engine can insert. */
async function* batchesOf(db: AnyDb, table: CompanyTable, companyId: string) {
  const size = Math.floor(VALUES_PER_BATCH / table.columns.length);
  const key = sql.join(table.primaryKey.map((column) => sql.ref(column)));
  const all = db
    .selectFrom(table.name)
    .select(
      table.columns.map(({ name, type }) =>
        (type === 'json' ? sql`cast(${sql.ref(name)} as text)` : sql.ref(name)).as(name),
      ),
    )
    .where(table.owner, '=', companyId)
    .orderBy(key)
    .limit(size);

  let rows: AnyRow[] = await all.execute();
  for (let last = rows.at(-1); last; last = rows.at(-1)) {
    yield rows;
    if (rows.length < size) return;
    const lastKey = sql.join(table.primaryKey.map((column) => last[column]));
    rows = await all.where(sql<SqlBool>`(${key}) > (${lastKey})`).execute();
  }
}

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

/** `to` must belong to the engine's `load`, since rows refer to others that come later. */
export async function copyRows(
  { from, to }: { from: UnscopedDb; to: UnscopedDb },
  companyId: string,
  onCopied: (rows: number) => void,
) {
  for (const table of await companyTables()) {
    for await (const rows of batchesOf(untyped(from), table, companyId)) {
      await untyped(to).insertInto(table.name).values(rows).execute();
      onCopied(rows.length);
      // Queries on SQLite never yield, and a signal must get through.
      await nextTurn();
    }
  }
}

/** `db` must belong to the engine's `load`. */
export async function deleteRows(db: UnscopedDb, companyId: string) {
  for (const { name, owner } of (await companyTables()).toReversed()) {
    await untyped(db).deleteFrom(name).where(owner, '=', companyId).execute();
  }
}
