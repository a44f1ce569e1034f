import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql, type SqlBool } from 'kysely';
import { companyTables, type CompanyTable } from './catalogue';
import type { Database } from './database';
import type { Connection, Engine } from './engine';
import { unscopedHandle, type UnscopedDb } from './handle';
import { toSqlName } from './names';
import { untyped, type AnyRow } from './whole-company';

/** Fewer than either engine takes in one statement. */
const VALUES_PER_BATCH = 16_000;

/** SQLite's page cache while it copies, in kB. Rows reach most indexes out of order. */
const COPY_CACHE = 128 * 1024;

export interface Copying {
  from: UnscopedDb;
  to: UnscopedDb;
  copyRows(companyId: string, onCopied: (rows: number) => void): Promise<void>;
}

type Selection = ReturnType<typeof rowsOf>;

/** Stores the selected rows, and says how many they were. */
type Insert = (table: CompanyTable, rows: Selection) => Promise<number>;

/** Lends one store as it was at one moment, and one transaction on the other. */
export function copyBetween<Result>(
  source: Database,
  { engine }: Database,
  work: (copying: Copying) => Promise<Result>,
) {
  return engine.load(async (connection) => {
    const to = unscopedHandle(engine, connection);
    const workOn = (from: UnscopedDb, insert: Insert) =>
      work({ from, to, copyRows: (id, onCopied) => copyRows(from, insert, id, onCopied) });

    if (engine.name === 'sqlite') await connection.script(`pragma cache_size = -${COPY_CACHE}`);
    const result =
      source.engine.name === 'sqlite' && engine.name === 'sqlite'
        ? await workOn(await attach(source.engine, connection, to), insertInPlace(to))
        : await source.snapshot((from) => workOn(from, insertValues(connection, engine)));
    await gatherStatistics(engine, connection);
    return result;
  });
}

/** One connection on both files, so that the rows never pass through JavaScript. */
async function attach(source: Engine, connection: Connection, to: UnscopedDb) {
  const { rows } = await source.reader.run({ sql: 'pragma database_list', parameters: [] });
  const [main] = rows as { file: string }[];
  await connection.run({ sql: 'attach ? as source', parameters: [main?.file] });
  return to.withSchema('source');
}

function insertInPlace(to: UnscopedDb): Insert {
  return async ({ name, columns }, rows) => {
    const { numInsertedOrUpdatedRows } = await untyped(to)
      .insertInto(name)
      .columns(columns.map((column) => column.name))
      .expression(rows)
      .executeTakeFirstOrThrow();
    return Number(numInsertedOrUpdatedRows);
  };
}

/** Written out by hand, since the query builder takes longer over so many values than the engine. */
function insertValues(connection: Connection, engine: Engine): Insert {
  const quoted = ({ name }: { name: string }) => `"${toSqlName(name)}"`;

  return async (table, selection) => {
    const rows = await selection.execute();
    if (rows.length === 0) return 0;
    const parameters: unknown[] = [];
    const bind = (value: unknown) => {
      const position = parameters.push(value);
      return engine.name === 'sqlite' ? '?' : `$${position}`;
    };
    const values = rows.map(
      (row) => `(${table.columns.map(({ name }) => bind(row[name])).join()})`,
    );
    const into = `${quoted(table)} (${table.columns.map(quoted).join()})`;
    await connection.run({ sql: `insert into ${into} values ${values.join()}`, parameters });
    return rows.length;
  };
}

function rowsOf(db: UnscopedDb, { name, owner }: CompanyTable, companyId: string) {
  return untyped(db).selectFrom(name).where(owner, '=', companyId).$castTo<AnyRow>();
}

/** Consecutive ranges of the primary key, with columns that either engine can insert. */
async function* batchesOf(all: Selection, table: CompanyTable) {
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

async function copyRows(
  from: UnscopedDb,
  insert: Insert,
  companyId: string,
  onCopied: (rows: number) => void,
) {
  for (const table of await companyTables()) {
    for await (const batch of batchesOf(rowsOf(from, table, companyId), table)) {
      const copied = await insert(table, batch);
      if (copied > 0) onCopied(copied);
      // Queries on SQLite never yield, and a signal must get through.
      await nextTurn();
    }
  }
}

/** The planner needs them from the first request on, and on PostgreSQL to check the references. */
async function gatherStatistics(engine: Engine, connection: Connection) {
  const tables = (await companyTables()).map(({ name }) => toSqlName(name));
  await connection.script(
    engine.name === 'sqlite' ? 'pragma main.optimize = 0x10012' : `analyze ${tables.join()}`,
  );
}
