import type { Compilable, CompiledQuery } from 'kysely';
import { THIS_COMPANY } from './company-scope';
import type { EngineName } from './engine';
import { BINDING, type Db } from './handle';
import { OnlyItem, Placeholder, placeholders, placeholdersForOne } from './placeholders';

interface Compiled {
  forAny: CompiledQuery;
  forOne: CompiledQuery;
  lists: OnlyItem[];
}

/**
 * A query for a hot path, built and compiled once. `build` gets placeholders in place of its
 * arguments, so it may pass them to the query but not inspect, spread or compute with them.
 */
export function prepare<Row, Args extends object = object>(
  build: (db: Db, args: Args) => Compilable<Row>,
) {
  const compiled: Partial<Record<EngineName, Compiled>> = {};

  function compile(db: Db): Compiled {
    const forOne = build(db, placeholdersForOne as Args).compile();
    const lists = forOne.parameters.filter((value) => value instanceof OnlyItem);
    return { forAny: build(db, placeholders as Args).compile(), forOne, lists };
  }

  return async (db: Db, args: Args): Promise<Row[]> => {
    const { engine, connection, companyId } = db[BINDING];
    const { forAny, forOne, lists } = (compiled[engine.name] ??= compile(db));
    const listFor = ({ name }: OnlyItem) => args[name as keyof Args] as unknown[];
    const query = lists.every((list) => listFor(list).length === 1) ? forOne : forAny;
    const parameters = query.parameters.map((value) => {
      if (value instanceof Placeholder) return args[value.name as keyof Args];
      if (value instanceof OnlyItem) return listFor(value)[0];
      return value === THIS_COMPANY ? companyId : value;
    });
    const { rows } = await connection.run({ sql: query.sql, parameters, reused: true });
    return rows as Row[];
  };
}
