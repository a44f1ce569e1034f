import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Connection, Engine } from './engine';
import { scopedHandle, unscopedHandle, type Db, type UnscopedDb } from './handle';
import { migrate } from './migrate';

export interface Handles {
  unscoped: UnscopedDb;
  forCompany(companyId: string): Db;
}

/** Its own handles are for reading. Writing takes a transaction. */
export interface Database extends Handles {
  engine: Engine;
  /** The work must await only its own queries: on SQLite, every other write waits for it. */
  transaction<Result>(work: (handles: Handles) => Promise<Result>): Promise<Result>;
  /** The engine's `snapshot` and `load`, for work on whole companies. */
  snapshot<Result>(work: (db: UnscopedDb) => Promise<Result>): Promise<Result>;
  load<Result>(work: (db: UnscopedDb) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export type StoreLocation =
  { kind: 'postgres'; url: string } | { kind: 'sqlite'; dataDir: string } | { kind: 'memory' };

export async function openDatabase(
  location: StoreLocation,
  onError: (error: Error) => void,
): Promise<Database> {
  const engine = await openEngine(location, onError);
  try {
    await migrate(engine);
  } catch (error) {
    await engine.close();
    throw error;
  }

  const handlesOn = (connection: Connection): Handles => ({
    get unscoped() {
      return unscopedHandle(engine, connection);
    },
    forCompany: (companyId) => scopedHandle({ engine, connection, companyId }),
  });
  return {
    ...handlesOn(engine.reader),
    engine,
    transaction: (work) => engine.transaction((connection) => work(handlesOn(connection))),
    snapshot: (work) => engine.snapshot((connection) => work(unscopedHandle(engine, connection))),
    load: (work) => engine.load((connection) => work(unscopedHandle(engine, connection))),
    close: () => engine.close(),
  };
}

async function openEngine(location: StoreLocation, onError: (error: Error) => void) {
  if (location.kind === 'postgres') {
    const { openPostgres } = await import('./postgres');
    return openPostgres(location.url, onError);
  }
  const { openSqlite } = await import('./sqlite');
  if (location.kind === 'memory') return openSqlite(':memory:');
  mkdirSync(location.dataDir, { recursive: true, mode: 0o700 });
  return openSqlite(join(location.dataDir, 'allone.sqlite'));
}
