import type Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import type { Connection, Outcome, Statement } from './engine';
import { reachOf, type Memory, type Reach } from './memory';
import { toCodeName } from './names';

interface Runner {
  writes: boolean;
  reach: Reach | null;
  run(parameters: unknown[]): Outcome;
}

// SQLite has neither type, so such columns are known by how they were declared.
const decoders: Record<string, (stored: unknown) => unknown> = {
  boolean: Boolean,
  json: (stored) => JSON.parse(String(stored)) as unknown,
};

function encode(value: unknown) {
  if (typeof value === 'boolean') return value ? 1n : 0n;
  // A plain number is bound as a float, which would turn integer division into real division.
  if (Number.isSafeInteger(value)) return BigInt(value as number);
  return Array.isArray(value) ? JSON.stringify(value) : value;
}

function prepare(database: Sqlite.Database, sql: string): Runner {
  const statement = database.prepare<unknown[], unknown[]>(sql);
  const writes = !statement.readonly;
  const reach = reachOf(sql);
  if (!statement.reader) {
    return {
      writes,
      reach,
      run: (parameters) => ({ rows: [], changed: statement.run(parameters).changes }),
    };
  }

  const columns = statement.columns().map(({ name, type }, index) => ({
    index,
    name: toCodeName(name),
    decode: decoders[type?.toLowerCase() ?? ''],
  }));
  const toRow = (values: unknown[]) => {
    const row: Record<string, unknown> = {};
    for (const { index, name, decode } of columns) {
      const value = values[index];
      row[name] = decode && value !== null ? decode(value) : value;
    }
    return row;
  };
  statement.raw(true);
  return {
    writes,
    reach,
    run(parameters) {
      const rows = statement.all(parameters).map(toRow);
      return { rows, changed: writes ? rows.length : 0 };
    },
  };
}

export interface SqliteConnection extends Connection {
  /** Like `run`, but refuses a statement that writes. */
  read: Connection['run'];
  runNow(sql: string): void;
}

export function sqliteConnection(database: Sqlite.Database, memory?: Memory): SqliteConnection {
  const runners = new LRUCache<string, Runner>({
    max: 1000,
    memoMethod: (sql) => prepare(database, sql),
  });

  function execute(runner: Runner, statement: Statement) {
    const run = () => runner.run(statement.parameters.map(encode));
    if (!runner.writes) return memory ? memory.recall(statement, run) : run();
    memory?.forget(runner.reach);
    return run();
  }

  return {
    run: async (statement) => execute(runners.memo(statement.sql), statement),
    async read(statement) {
      const runner = runners.memo(statement.sql);
      if (runner.writes) throw new Error('Writing takes a transaction');
      return execute(runner, statement);
    },
    async script(sql) {
      memory?.forget(null);
      database.exec(sql);
    },
    runNow: (sql) => void runners.memo(sql).run([]),
  };
}
