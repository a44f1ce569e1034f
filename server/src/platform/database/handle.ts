import {
  DefaultQueryExecutor,
  QueryCreator,
  type CompiledQuery,
  type DatabaseConnection,
  type QueryResult,
} from 'kysely';
import { companyScope, THIS_COMPANY } from './company-scope';
import type { Connection, Engine } from './engine';
import type { CompanyTables, Tables } from './tables';

type Builders = 'selectFrom' | 'selectNoFrom' | 'insertInto' | 'updateTable' | 'deleteFrom';

/** For this folder's own helpers. */
export const BINDING = Symbol('binding');

export interface Binding {
  engine: Engine;
  connection: Connection;
  companyId: string;
}

/** The only handle that modules get: every query on it is confined to one company. */
export interface Db extends Pick<QueryCreator<CompanyTables>, Builders | 'with' | 'withRecursive'> {
  [BINDING]: Binding;
}

/** Sees every company. It stays in `platform/` and `cli/`. */
export type UnscopedDb = QueryCreator<Tables>;

function executorFor(engine: Engine, connection: Connection, companyId?: string) {
  const kyselyConnection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      const bound = parameters.map((value) => (value === THIS_COMPANY ? companyId : value));
      const { rows, changed } = await connection.run({ sql, parameters: bound });
      return { rows: rows as Row[], numAffectedRows: BigInt(changed) };
    },
    streamQuery() {
      throw new Error('Read long results page by page');
    },
  };
  return new DefaultQueryExecutor(
    engine.compiler,
    engine.adapter,
    { provideConnection: (use) => use(kyselyConnection) },
    companyId === undefined ? [] : [companyScope],
  );
}

export function scopedHandle(binding: Binding): Db {
  const executor = executorFor(binding.engine, binding.connection, binding.companyId);
  return Object.assign(new QueryCreator<CompanyTables>({ executor }), { [BINDING]: binding });
}

export function unscopedHandle(engine: Engine, connection: Connection): UnscopedDb {
  return new QueryCreator<Tables>({ executor: executorFor(engine, connection) });
}
