import { lockRows, type Db } from '#platform/database/index';
import type { Change, Unattended } from '#platform/features/index';
import { giveWay } from '#platform/jobs/give-way';
import { reindex, searchCondition } from '#platform/search/index';
import type { StaffRecord } from './extension-points';

const SHELF = 'people';
const PEOPLE_PER_STEP = 50;

type Searched = Pick<StaffRecord, 'fullName' | 'jobTitle' | 'employeeCode' | 'email'>;

/** A code is found without its zeros too. Everyone shares the address's domain, so it is left out. */
export function searchTextOf({ fullName, jobTitle, employeeCode, email }: Searched) {
  const mailbox = email?.split('@')[0];
  return [fullName, jobTitle, employeeCode, employeeCode.replace(/^0+/, ''), mailbox].join(' ');
}

export function searchPeople(db: Db, search: string) {
  const query = search.replace(/@\S*/g, '');
  return searchCondition(db, { shelf: SHELF, query, idColumn: 'users.id', reads: 'page' });
}

const lagging = (db: Db) =>
  db
    .selectFrom('users')
    .select(['id', 'fullName', 'jobTitle', 'employeeCode', 'email', 'indexedText'])
    .where('indexedText', 'is not', null);

/** One short step, which is all that an edit of one person needs. */
export async function indexPeople({ db, company }: Change) {
  await lockRows(db, 'companies', [company.id]);
  const people = await lagging(db).limit(PEOPLE_PER_STEP).execute();
  await reindex(
    db,
    people.map((person) => ({
      shelf: SHELF,
      recordId: person.id,
      before: person.indexedText,
      after: searchTextOf(person),
    })),
  );
  const ids = people.map(({ id }) => id);
  await db.updateTable('users').set({ indexedText: null }).where('id', 'in', ids).execute();
}

/** Follows a large change, with other writes in between. As a sweep, it finishes after a restart. */
export async function catchUpSearch(context: Pick<Unattended, 'db' | 'write'>) {
  while (await lagging(context.db).limit(1).executeTakeFirst()) {
    await context.write(indexPeople);
    await giveWay();
  }
}
