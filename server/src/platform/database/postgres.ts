import { memoize } from 'es-toolkit';
import { PostgresAdapter } from 'kysely';
import pg from 'pg';
import { Unreachable } from '../outages';
import { PostgresCompiler } from './compilers';
import { lend, type Connection, type Engine } from './engine';
import { toCodeName } from './names';

const DEADLOCK = '40P01';
const MAX_ATTEMPTS = 4;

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

function connectionOf(client: pg.Pool | pg.PoolClient): Connection {
  return {
    async run({ sql, parameters, reused }) {
      const name = reused ? nameOf(sql) : undefined;
      const result = await client
        .query<unknown[]>({ name, text: sql, values: [...parameters], rowMode: 'array' })
        .catch(explain);
      const names = result.fields.map((field) => toCodeName(field.name));
      const rows = result.rows.map((values) => {
        const row: Record<string, unknown> = {};
        names.forEach((name, index) => (row[name] = values[index]));
        return row;
      });
      return { rows, changed: result.rowCount ?? 0 };
    },
    script: async (sql) => void (await client.query(sql).catch(explain)),
  };
}

export function openPostgres(url: string, onError: (error: Error) => void): Engine {
  // Separate pools, so that reads are not kept waiting behind writes that wait for a lock.
  const [readers, writers] = [openPool(url, onError), openPool(url, onError)];

  async function attempt<Result>(begin: string, work: (connection: Connection) => Promise<Result>) {
    const client = await writers.connect().catch(explain);
    const connection = connectionOf(client);
    let broken = false;
    try {
      await connection.script(begin);
      const result = await lend(connection, work);
      const { command } = await client.query('commit').catch(explain);
      if (command !== 'COMMIT') throw new Error('A statement failed, so nothing was committed');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return {
    name: 'postgres',
    compiler: new PostgresCompiler(),
    adapter: new PostgresAdapter(),
    reader: connectionOf(readers),
    async transaction(work) {
      for (let attempts = 1; ; attempts++) {
        try {
          return await attempt('begin', work);
        } catch (error) {
          const deadlocked = error instanceof pg.DatabaseError && error.code === DEADLOCK;
          if (!deadlocked || attempts === MAX_ATTEMPTS) throw error;
        }
      }
    },
    snapshot: (work) => attempt('begin isolation level repeatable read read only', work),
    load: (work) => attempt('begin; set constraints all deferred', work),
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
