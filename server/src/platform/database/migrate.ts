import { OperatorError } from '../errors';
import type { Engine, EngineName } from './engine';
import { unscopedHandle } from './handle';
import { migrations } from './migrations';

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

/** Applies all the migrations that the store lacks, or none of them. */
export async function migrate(engine: Engine) {
  await engine.transaction(async (connection) => {
    // Several processes may start at once.
    if (engine.name === 'postgres') {
      await connection.script('select pg_advisory_xact_lock(hashtext(current_schema()))');
    }
    await connection.script('create table if not exists migrations (name text primary key)');

    const db = unscopedHandle(engine, connection);
    const applied = await db.selectFrom('migrations').select('name').execute();
    if (applied.some(({ name }) => !(name in migrations))) {
      throw new OperatorError('This data was written by a newer AllOne. Upgrade this server.');
    }
    for (const [name, sql] of Object.entries(migrations)) {
      if (applied.some((migration) => migration.name === name)) continue;
      await connection.script(inDialect(engine.name, sql));
      await db.insertInto('migrations').values({ name }).execute();
    }
  });
}
