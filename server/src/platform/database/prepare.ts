import { uniq } from 'es-toolkit';
import type { Compilable, CompiledQuery } from 'kysely';
import { THIS_COMPANY } from './company-scope';
import type { EngineName } from './engine';
import { BINDING, type Db } from './handle';
import { OnlyItem, Placeholder, placeholders, placeholdersForOne } from './placeholders';

type Build<Row, Args> = (db: Db, args: Args) => Compilable<Row>;

interface Compiled {
  forAny: CompiledQuery;
  forOne: CompiledQuery;
  lists: OnlyItem[];
  argumentNames: string[];
}

function compile<Row, Args>(db: Db, build: Build<Row, Args>): Compiled {
  const forAny = build(db, placeholders as Args).compile();
  const forOne = build(db, placeholdersForOne as Args).compile();
  const used = forAny.parameters.filter((value) => value instanceof Placeholder);
  return {
    forAny,
    forOne,
    lists: forOne.parameters.filter((value) => value instanceof OnlyItem),
    argumentNames: uniq(used.map(({ name }) => name)),
  };
}

function runnerOf<Row, Args>(build: Build<Row, Args>, remembered: boolean) {
  const compiled: Partial<Record<EngineName, Compiled>> = {};

  return async (db: Db, args: Args): Promise<Row[]> => {
    const { engine, connection, companyId } = db[BINDING];
    const { forAny, forOne, lists, argumentNames } = (compiled[engine.name] ??= compile(db, build));
    const argument = (name: string): unknown => args[name as keyof Args];
    const listFor = ({ name }: OnlyItem) => argument(name) as unknown[];
    const query = lists.every((list) => listFor(list).length === 1) ? forOne : forAny;
    const parameters = query.parameters.map((value) => {
      if (value instanceof Placeholder) return argument(value.name);
      if (value instanceof OnlyItem) return listFor(value)[0];
      return value === THIS_COMPANY ? companyId : value;
    });

    const rememberAs = remembered ? [companyId, ...argumentNames.map(argument)] : undefined;
    const { rows } = await connection.run({ sql: query.sql, parameters, reused: true, rememberAs });
    return rows as Row[];
  };
}

/**
 * A query for a hot path, built and compiled once. `build` gets placeholders in place of its
 * arguments, so it may pass them to the query but not inspect, spread or compute with them.
 */
export function prepare<Row, Args extends object = object>(build: Build<Row, Args>) {
  return runnerOf(build, false);
}

/**
 * Like `prepare`, for tables that seldom change. SQLite gives the same rows again until something
 * writes to what they were read from, so callers share them and must not change them.
 */
export function prepareRemembered<Row, Args extends object = object>(
  build: Build<Row, Args>,
): (db: Db, args: Args) => Promise<readonly Readonly<Row>[]> {
  return runnerOf(build, true);
}
