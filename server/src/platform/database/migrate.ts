import { OperatorError } from '../errors';
import type { Connection, Engine, EngineName } from './engine';
import { unscopedHandle } from './handle';
import { migrations } from './migrations';
import { updateSqliteStatistics } from './statistics';

// Migrations are written once, with these three types of our own. Text is compared by code point
// on both engines, so that they sort alike.
const columnTypes: Record<EngineName, Record<string, string>> = {
  sqlite: { string: 'text', instant: 'integer', float: 'real' },
  postgres: { string: 'text collate "C"', instant: 'bigint', float: 'double precision' },
};

function inDialect(engine: EngineName, sql: string) {
  const typed = sql.replace(/\b(string|instant|float)\b/g, (type) => columnTypes[engine][type]!);
  return engine === 'sqlite' ? typed : typed.replaceAll(' without rowid', '');
}

// Changes nothing for ordinary writes, and lets a restore put off the checks until its commit.
const MAKE_REFERENCES_DEFERRABLE = /* sql */ `
do $$ declare reference record; begin
  for reference in
    select conrelid::regclass as source, conname from pg_constraint
    where contype = 'f' and not condeferrable and connamespace = to_regnamespace(current_schema())
  loop
    execute format('alter table %s alter constraint %I deferrable', reference.source, reference.conname);
  end loop;
end $$`;

const afterMigrating: Record<EngineName, (connection: Connection) => Promise<void>> = {
  // SQLite takes an index without statistics for a tiny one, and would read it from end to end.
  sqlite: updateSqliteStatistics,
  postgres: (connection) => connection.script(MAKE_REFERENCES_DEFERRABLE),
};

async function appliedMigrations(engine: Engine, connection: Connection) {
  const db = unscopedHandle(engine, connection);
  return (await db.selectFrom('migrations').select('name').execute()).map(({ name }) => name);
}

/** Whether a later version has migrated the store since this one opened it. */
export async function isFromNewerVersion(engine: Engine) {
  return (await appliedMigrations(engine, engine.reader)).some((name) => !(name in migrations));
}

/** Applies all the migrations that the store lacks, or none of them. */
export async function migrate(engine: Engine, known: Record<string, string> = migrations) {
  await engine.transaction(async (connection) => {
    // Several processes may start at once.
    if (engine.name === 'postgres') {
      await connection.script('select pg_advisory_xact_lock(hashtext(current_schema()))');
    }
    await connection.script('create table if not exists migrations (name text primary key)');

    const applied = await appliedMigrations(engine, connection);
    if (applied.some((name) => !(name in known))) {
      throw new OperatorError('This data was written by a newer AllOne. Upgrade this server.');
    }
    const lacking = Object.entries(known).filter(([name]) => !applied.includes(name));
    for (const [name, sql] of lacking) {
      await connection.script(inDialect(engine.name, sql));
      await unscopedHandle(engine, connection).insertInto('migrations').values({ name }).execute();
    }
    if (lacking.length > 0) await afterMigrating[engine.name](connection);
  });
}
