import { sql, type SqlBool } from 'kysely';
import type { CompanyTable } from './catalogue';
import type { UnscopedDb } from './handle';
import { untyped, type AnyRow } from './whole-company';

/** Fewer than either engine takes in one statement. */
const VALUES_PER_BATCH = 16_000;

/** A query for some of a company's rows. */
export type Batch = ReturnType<typeof rowsOf>;

function rowsOf(db: UnscopedDb, { name, owner }: CompanyTable, companyId: string) {
  return untyped(db).selectFrom(name).where(owner, '=', companyId).$castTo<AnyRow>();
}

/** Consecutive ranges of the primary key, with columns that either engine can insert. */
export async function* batchesOf(db: UnscopedDb, table: CompanyTable, companyId: string) {
  const all = rowsOf(db, table, companyId);
  const columns = table.columns.map(({ name, type }) =>
    (type === 'json' ? sql`cast(${sql.ref(name)} as text)` : sql.ref(name)).as(name),
  );
  // With the company in the comparison too, each batch would be searched for from the first row on.
  const names = table.primaryKey.filter((name) => name !== table.owner);
  if (names.length === 0) {
    yield all.select(columns);
    return;
  }

  const key = sql.join(names.map((name) => sql.ref(name)));
  const keyIs = (operator: '>' | '<=', row: AnyRow) =>
    sql<SqlBool>`(${key}) ${sql.raw(operator)} (${sql.join(names.map((name) => row[name]))})`;
  const size = Math.floor(VALUES_PER_BATCH / columns.length);

  let rest = all.orderBy(key);
  for (;;) {
    const last = await rest
      .select(names)
      .limit(1)
      .offset(size - 1)
      .executeTakeFirst();
    if (!last) break;
    yield rest.where(keyIs('<=', last)).select(columns);
    rest = all.orderBy(key).where(keyIs('>', last));
  }
  yield rest.select(columns);
}
