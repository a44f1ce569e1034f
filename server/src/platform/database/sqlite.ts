import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { SqliteAdapter } from 'kysely';
import { outageOf } from '../outages';
import { createCheckpointer } from './checkpoints';
import { SqliteCompiler } from './compilers';
import { lend, type Connection, type Engine } from './engine';
import { createMemory } from './memory';
import { sqliteConnection } from './sqlite-connection';
import { updateSqliteStatistics } from './statistics';

const MAX_WRITES_PER_COMMIT = 256;
const CACHE_KB = 48 * 1024;
const LOCK_PATIENCE_MS = 5000;
const OPTIMIZE_EVERY_MS = 10 * 60_000;

// What is loaded is whole and was checked beforehand. Checking each row again takes far longer.
const LOAD = `pragma foreign_keys = OFF; pragma synchronous = FULL;
  pragma cache_size = -${2 * CACHE_KB}; begin immediate`;

interface Write {
  work(connection: Connection): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** `file` may be `:memory:`. */
export function openSqlite(file: string): Engine {
  const writing = new Sqlite(file);
  writing.pragma('journal_mode = WAL');
  writing.pragma('synchronous = FULL');
  writing.pragma('foreign_keys = ON');
  writing.pragma('temp_store = MEMORY');
  writing.pragma(`cache_size = -${CACHE_KB}`);
  // Gives the space back after a backup or a restore has made the log long.
  writing.pragma(`journal_size_limit = ${64 * 1024 * 1024}`);
  // SQLite's own wait for another process's lock would stop this whole process, reads included.
  writing.pragma('busy_timeout = 0');
  const reading = writing.memory ? writing : new Sqlite(file, { readonly: true });
  reading.pragma('temp_store = MEMORY');
  const memory = createMemory(writing);
  const [writer, bystander] = [sqliteConnection(writing, memory), sqliteConnection(reading)];
  const checkpointer = createCheckpointer(writing);

  const waiting: Write[] = [];
  let draining: Promise<void> | null = null;

  // The planner's statistics, which it needs more as tables grow.
  async function optimize() {
    await enqueue(updateSqliteStatistics);
    // Any other connection keeps the statistics that it has until it reads the schema again.
    if (reading !== writing) reading.pragma('writable_schema = reset');
  }
  const optimizer = setInterval(() => void optimize().catch(() => {}), OPTIMIZE_EVERY_MS).unref();

  function enqueue<Result>(work: (connection: Connection) => Promise<Result>) {
    return new Promise<Result>((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      draining ??= drain();
    });
  }

  /** Writes that arrive in one turn of the event loop share a commit, and so one disk sync. */
  async function drain() {
    while (waiting.length > 0) {
      await nextTurn();
      await commitTogether(waiting.splice(0, MAX_WRITES_PER_COMMIT));
      memory.settle();
      checkpointer.afterCommit();
    }
    draining = null;
  }

  async function begin() {
    for (const until = performance.now() + LOCK_PATIENCE_MS; ; await sleep(2)) {
      try {
        return writer.runNow('begin immediate');
      } catch (error) {
        if (outageOf(error) !== 'unreachable' || performance.now() > until) throw error;
      }
    }
  }

  async function commitTogether(writes: Write[]) {
    try {
      await begin();
      const answers: (() => void)[] = [];
      for (const write of writes) answers.push(await attempt(write));
      writer.runNow('commit');
      for (const answer of answers) answer();
    } catch (error) {
      if (writing.inTransaction) writer.runNow('rollback');
      for (const write of writes) write.reject(error);
    }
  }

  async function attempt(write: Write) {
    writer.runNow('savepoint write');
    try {
      const result = await lend(writer, (connection) => write.work(connection));
      writer.runNow('release write');
      return () => write.resolve(result);
    } catch (error) {
      // After a full disk or an I/O error, SQLite has dropped the whole transaction.
      if (!writing.inTransaction) throw error;
      writer.runNow('rollback to write');
      writer.runNow('release write');
      return () => write.reject(error);
    }
  }

  return {
    name: 'sqlite',
    compiler: new SqliteCompiler(),
    adapter: new SqliteAdapter(),
    reader: {
      // Each commit empties the cache of every other connection, so an idle writer reads faster.
      run: (statement) => (writing.inTransaction ? bystander : writer).read(statement),
      script: bystander.script,
    },
    transaction: enqueue,
    snapshot: (work) => onOwnConnection(file, 'begin', work),
    load: (work) => onOwnConnection(file, LOAD, work),
    async close() {
      clearInterval(optimizer);
      await draining;
      await checkpointer.stop();
      reading.close();
      writing.close();
    },
  };
}

async function onOwnConnection<Result>(
  file: string,
  begin: string,
  work: (connection: Connection) => Promise<Result>,
) {
  const database = new Sqlite(file, { fileMustExist: true });
  try {
    database.exec(begin);
    const result = await lend(sqliteConnection(database), work);
    database.exec('commit');
    return result;
  } finally {
    database.close();
  }
}
