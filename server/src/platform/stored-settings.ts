import type { Database } from './database/database';

/** A value that is made once and then kept in the store, the same for every process. */
export async function storedSetting(database: Database, name: string, firstValue: string) {
  return database.transaction(async ({ unscoped }) => {
    await unscoped
      .insertInto('settings')
      .values({ name, value: firstValue })
      .onConflict((existing) => existing.doNothing())
      .execute();
    const { value } = await unscoped
      .selectFrom('settings')
      .select('value')
      .where('name', '=', name)
      .executeTakeFirstOrThrow();
    return value;
  });
}
