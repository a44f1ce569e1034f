import type { Compilable, CompiledQuery } from 'kysely';
import { THIS_COMPANY } from './company-scope';
import type { EngineName } from './engine';
import { BINDING, type Db } from './handle';

class Placeholder {
  constructor(readonly name: string) {}
}

const placeholders = new Proxy({}, { get: (_, name: string) => new Placeholder(name) });

/**
 * A query for a hot path, built and compiled once. `build` gets placeholders in place of its
 * arguments, so it may pass them to the query but not inspect, spread or compute with them.
 */
export function prepare<Row, Args extends object = object>(
  build: (db: Db, args: Args) => Compilable<Row>,
) {
  const compiled: Partial<Record<EngineName, CompiledQuery<Row>>> = {};

  return async (db: Db, args: Args): Promise<Row[]> => {
    const { engine, connection, companyId } = db[BINDING];
    const query = (compiled[engine.name] ??= build(db, placeholders as Args).compile());
    const parameters = query.parameters.map((value) => {
      if (value instanceof Placeholder) return args[value.name as keyof Args];
      return value === THIS_COMPANY ? companyId : value;
    });
    const { rows } = await connection.run({ sql: query.sql, parameters, reused: true });
    return rows as Row[];
  };
}
