import { perStatement, type Db } from '../database';
import type { Credential } from './passwords';

export function findCredential(db: Db, userId: string): Promise<Credential | undefined> {
  return db
    .selectFrom('credentials')
    .select(['passwordHash', 'temporaryUntil'])
    .where('userId', '=', userId)
    .executeTakeFirst();
}

export async function saveCredentials(db: Db, credentials: (Credential & { userId: string })[]) {
  for (const rows of perStatement(credentials)) {
    await db
      .insertInto('credentials')
      .values(rows)
      .onConflict((existing) =>
        existing.columns(['companyId', 'userId']).doUpdateSet((update) => ({
          passwordHash: update.ref('excluded.passwordHash'),
          temporaryUntil: update.ref('excluded.temporaryUntil'),
        })),
      )
      .execute();
  }
}
