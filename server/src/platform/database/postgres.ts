import { memoize } from 'es-toolkit';
import { PostgresAdapter } from 'kysely';
import pg from 'pg';
import { Unreachable } from '../outages';
import { PostgresCompiler } from './compilers';
import { lend, type Connection, type Engine } from './engine';
import { toCodeName } from './names';

const DEADLOCK = '40P01';
const MAX_ATTEMPTS = 4;

/** How a transaction begins, and how long each of its statements may go unanswered. */
interface Mode {
  begin: string;
  patienceMs?: number;
}

// A machine that freezes or is cut off closes no connection, so each side gives up on the other.
const ORDINARY: Mode = {
  begin: "begin; set local idle_in_transaction_session_timeout = '60s'",
  patienceMs: 60_000,
};
const SNAPSHOT: Mode = { begin: 'begin isolation level repeatable read read only' };
const LOAD: Mode = { begin: 'begin; set constraints all deferred' };

// Instants, counts and sums all fit a JavaScript number.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

let namedStatements = 0;
const nameOf = memoize((_sql: string) => `s${++namedStatements}`);

/** An error that is not PostgreSQL's own answer means that none came. */
function explain(error: NodeJS.ErrnoException): never {
  if (error instanceof pg.DatabaseError || error instanceof TypeError) throw error;
  throw new Unreachable(`PostgreSQL did not answer: ${error.message || error.code}`);
}

function connectionOf(client: pg.Pool | pg.PoolClient, { patienceMs }: Mode) {
  function query(text: string, values: unknown[] = [], name?: string) {
    const config = { name, text, values, rowMode: 'array' as const, query_timeout: patienceMs };
    return client.query<unknown[]>(config).catch(explain);
  }

  const connection: Connection = {
    async run({ sql, parameters, reused }) {
      const result = await query(sql, [...parameters], reused ? nameOf(sql) : undefined);
      const names = result.fields.map((field) => toCodeName(field.name));
      const rows = result.rows.map((values) => {
        const row: Record<string, unknown> = {};
        names.forEach((name, index) => (row[name] = values[index]));
        return row;
      });
      return { rows, changed: result.rowCount ?? 0 };
    },
    // A migration takes as long as it needs.
    script: async (sql) => void (await client.query(sql).catch(explain)),
  };
  return { connection, query };
}

export function openPostgres(url: string, onError: (error: Error) => void): Engine {
  // Separate pools, so that reads are not kept waiting behind writes that wait for a lock.
  const [readers, writers] = [openPool(url, onError), openPool(url, onError)];

  async function attempt<Result>(mode: Mode, work: (connection: Connection) => Promise<Result>) {
    const client = await writers.connect().catch(explain);
    const { connection, query } = connectionOf(client, mode);
    let broken = false;
    try {
      await query(mode.begin);
      const result = await lend(connection, work);
      const { command } = await query('commit');
      if (command !== 'COMMIT') throw new Error('A statement failed, so nothing was committed');
      return result;
    } catch (error) {
      await query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return {
    name: 'postgres',
    compiler: new PostgresCompiler(),
    adapter: new PostgresAdapter(),
    reader: connectionOf(readers, ORDINARY).connection,
    async transaction(work) {
      for (let attempts = 1; ; attempts++) {
        try {
          return await attempt(ORDINARY, work);
        } catch (error) {
          const deadlocked = error instanceof pg.DatabaseError && error.code === DEADLOCK;
          if (!deadlocked || attempts === MAX_ATTEMPTS) throw error;
        }
      }
    },
    snapshot: (work) => attempt(SNAPSHOT, work),
    load: (work) => attempt(LOAD, work),
    close: async () => void (await Promise.all([readers.end(), writers.end()])),
  };
}

export function connectionSettings(connectionString: string): pg.ClientConfig {
  return {
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    // Finds out about a machine that vanished without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
}

export function openPool(url: string, onError: (error: Error) => void, max = 10) {
  const pool = new pg.Pool({ ...connectionSettings(url), max });
  // Without both handlers, a cut connection ends the process.
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
}
