import { setImmediate as nextTurn } from 'node:timers/promises';
import { batchesOf, type Batch } from './batches';
import { companyTables, type CompanyTable } from './catalogue';
import type { Database } from './database';
import type { Connection, Engine } from './engine';
import { unscopedHandle, type UnscopedDb } from './handle';
import { toSqlName } from './names';
import { updateSqliteStatistics } from './statistics';
import { untyped } from './whole-company';

export interface Copying {
  from: UnscopedDb;
  to: UnscopedDb;
  copyRows(companyIds: string[], onCopied: OnCopied): Promise<void>;
}

type OnCopied = (rows: number) => void;

/** Stores the selected rows, and says how many they were. */
type Insert = (table: CompanyTable, rows: Batch) => Promise<number>;

/** Lends one store as it was at one moment, and one transaction on the other. */
export function copyBetween<Result>(
  source: Database,
  { engine }: Database,
  work: (copying: Copying) => Promise<Result>,
) {
  return engine.load(async (connection) => {
    const to = unscopedHandle(engine, connection);

    async function inPlace() {
      const from = await attach(source.engine, connection, to);
      const copyRows: Copying['copyRows'] = async (ids, onCopied) =>
        (await countCompanies(to)) === 0 && (await countCompanies(from)) === ids.length
          ? copyTables(from, to, onCopied)
          : copyBatches(from, insertInPlace(to), ids, onCopied);
      return work({ from, to, copyRows });
    }

    function throughValues(from: UnscopedDb) {
      const insert = insertValues(connection, engine);
      return work({
        from,
        to,
        copyRows: (ids, onCopied) => copyBatches(from, insert, ids, onCopied),
      });
    }

    const bothSqlite = source.engine.name === 'sqlite' && engine.name === 'sqlite';
    const result = await (bothSqlite ? inPlace() : source.snapshot(throughValues));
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

async function countCompanies(db: UnscopedDb) {
  return (await db.selectFrom('companies').select('id').execute()).length;
}

/** SQLite copies a whole table into an empty one as it lies, indexes too, which is far quicker. */
async function copyTables(from: UnscopedDb, to: UnscopedDb, onCopied: OnCopied) {
  for (const { name } of await companyTables()) {
    const all = untyped(from).selectFrom(name).selectAll();
    const result = await untyped(to).insertInto(name).expression(all).executeTakeFirstOrThrow();
    await report(Number(result.numInsertedOrUpdatedRows), onCopied);
  }
}

async function report(rows: number, onCopied: OnCopied) {
  if (rows > 0) onCopied(rows);
  // Queries on SQLite never yield, and a signal must get through.
  await nextTurn();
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

async function copyBatches(
  from: UnscopedDb,
  insert: Insert,
  companyIds: string[],
  onCopied: OnCopied,
) {
  for (const table of await companyTables()) {
    for (const companyId of companyIds) {
      for await (const batch of batchesOf(from, table, companyId)) {
        await report(await insert(table, batch), onCopied);
      }
    }
  }
}

/** The planner needs them from the first request on, and on PostgreSQL to check the references. */
async function gatherStatistics(engine: Engine, connection: Connection) {
  if (engine.name === 'sqlite') return updateSqliteStatistics(connection);
  const tables = (await companyTables()).map(({ name }) => toSqlName(name));
  await connection.script(`analyze ${tables.join()}`);
}
