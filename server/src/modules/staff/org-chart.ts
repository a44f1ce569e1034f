import type { ChartEntry } from '@allone/domain/staff';
import { pick, sortBy, takeWhile } from 'es-toolkit';
import { sql, type InferResult } from 'kysely';
import { fetchPage, wholeList, type Db } from '#platform/database/index';
import type { Input, Scope } from '#platform/features/index';
import { managersOf } from './reporting-lines';
import { byName, presentPerson, requireUser } from './user-queries';

const selectEntries = (db: Db) =>
  db
    .selectFrom('users')
    .selectAll('users')
    .select((row) =>
      row
        .selectFrom('users as report')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('report.managerId', '=', 'users.id')
        .where('report.status', '=', 'active')
        .as('directReports'),
    );

function presentEntry(row: InferResult<ReturnType<typeof selectEntries>>[number]): ChartEntry {
  return {
    ...presentPerson(row),
    ...pick(row, ['jobTitle', 'departmentId']),
    directReports: row.directReports ?? 0,
  };
}

/** Whoever still reports to a leaver stands at the top, so that nobody drops out of the chart. */
export async function listReports({ db }: Scope, { query }: Input<'GET /users/chart'>) {
  const manager = query.managerId ? await requireUser(db, query.managerId) : null;
  const leavers = db.selectFrom('users').select('id').where('status', '=', sql.lit('disabled'));
  const everyone = db.selectFrom('users').select('id');
  const unmanaged = everyone
    .where('managerId', 'is', null)
    .unionAll(everyone.where('managerId', 'in', leavers));
  const reports = selectEntries(db)
    .where('status', '=', 'active')
    .where((row) =>
      manager ? row('managerId', '=', manager.id) : row('users.id', 'in', unmanaged),
    );
  const { rows, nextCursor } = await fetchPage(reports, query, byName());
  return { items: rows.map(presentEntry), nextCursor };
}

export async function listManagers({ db }: Scope, { params }: Input<'GET /users/:id/managers'>) {
  const person = await requireUser(db, params.id);
  const managers = takeWhile(await managersOf(db, person.id), ({ status }) => status === 'active');
  const upwards = [person, ...managers].map(({ id }) => id);
  const rows = await selectEntries(db).where('id', 'in', upwards).execute();
  return wholeList(sortBy(rows, [({ id }) => -upwards.indexOf(id)]).map(presentEntry));
}
