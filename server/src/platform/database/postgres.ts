import { memoize } from 'es-toolkit';
import { PostgresAdapter } from 'kysely';
import pg from 'pg';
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

function connectionOf(client: pg.Pool | pg.PoolClient): Connection {
  return {
    async run({ sql, parameters, reused }) {
      const result = await client.query<unknown[]>({
        name: reused ? nameOf(sql) : undefined,
        text: sql,
        values: [...parameters],
        rowMode: 'array',
      });
      const names = result.fields.map((field) => toCodeName(field.name));
      const rows = result.rows.map((values) => {
        const row: Record<string, unknown> = {};
        names.forEach((name, index) => (row[name] = values[index]));
        return row;
      });
      return { rows, changed: result.rowCount ?? 0 };
    },
    script: async (sql) => void (await client.query(sql)),
  };
}

export function openPostgres(url: string, onError: (error: Error) => void): Engine {
  // Separate pools, so that reads are not kept waiting behind writes that wait for a lock.
  const [readers, writers] = [openPool(url, onError), openPool(url, onError)];

  async function attempt<Result>(work: (connection: Connection) => Promise<Result>) {
    const client = await writers.connect();
    let broken = false;
    try {
      await client.query('begin');
      const result = await lend(connectionOf(client), work);
      const { command } = await client.query('commit');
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
          return await attempt(work);
        } catch (error) {
          const deadlocked = error instanceof pg.DatabaseError && error.code === DEADLOCK;
          if (!deadlocked || attempts === MAX_ATTEMPTS) throw error;
        }
      }
    },
    close: async () => void (await Promise.all([readers.end(), writers.end()])),
  };
}

function openPool(connectionString: string, onError: (error: Error) => void) {
  const pool = new pg.Pool({ connectionString, types, max: 10, connectionTimeoutMillis: 10_000 });
  // Without both handlers, a cut connection ends the process.
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
}
