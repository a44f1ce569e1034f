import { exceptionsOf, isOpenAt, type UnresolvedItem } from '@allone/domain/attendance';
import type { DateRange } from '@allone/domain/calendar';
import { sortBy } from 'es-toolkit';
import { sql } from 'kysely';
import { peopleByIds } from '#modules/staff/index';
import type { Db } from '#platform/database/index';
import type { Scope } from '#platform/features/index';
import { selectFullRecords } from '../days/records';
import { selectRequests } from '../requests/request-queries';

const LISTED = 100;

function unsettledRecords(db: Db, { from, to }: DateRange) {
  const ids = db.selectFrom('attendanceRecords').select('id');
  const flagged = ids
    .where((row) => row.ref('needsReview'))
    .where((row) => row.between('date', from, to));
  // No index fits this date, or the planner would read the whole period to find the few open ones.
  const open = ids
    .where((row) => row.ref('isOpen'))
    .where((row) => row.between(sql<string>`date || ''`, from, to));
  return selectFullRecords(db).where('records.id', 'in', flagged.unionAll(open));
}

const waitingRequests = (db: Db, { from, to }: DateRange) =>
  selectRequests(db)
    .where('status', '=', sql.lit('pending'))
    .where((row) => row.between('date', from, to));

export async function countUnresolved({ db }: Scope, range: DateRange) {
  const count = sql<number>`count(*)`.as('count');
  const records = await unsettledRecords(db, range)
    .clearSelect()
    .select(count)
    .executeTakeFirstOrThrow();
  const requests = await waitingRequests(db, range)
    .clearSelect()
    .select(count)
    .executeTakeFirstOrThrow();
  return records.count + requests.count;
}

export async function listUnresolved(scope: Scope, { query: range }: { query: DateRange }) {
  const { db, now } = scope;
  const records = await unsettledRecords(db, range).orderBy('date').limit(LISTED).execute();
  const requests = await waitingRequests(db, range).orderBy('date').limit(LISTED).execute();
  const people = await peopleByIds(
    db,
    [...records, ...requests].map(({ userId }) => userId),
  );

  const item = (
    { id, userId, date }: Record<'id' | 'userId' | 'date', string>,
    what: UnresolvedItem['what'],
  ) => {
    return { id, date, what, person: people.get(userId)! };
  };
  const items = [
    ...records.map((record) =>
      item(record, isOpenAt(record, now) ? ['still_open'] : exceptionsOf(record, now)),
    ),
    ...requests.map((request) => item(request, [request.kind])),
  ];
  return {
    count: await countUnresolved(scope, range),
    items: sortBy(items, ['date']).slice(0, LISTED),
  };
}
