import { can } from '@allone/domain/permissions';
import { fold } from '@allone/domain/search';
import type { User } from '@allone/domain/staff';
import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Actor } from '#platform/auth/index';
import { fetchPage, type Db } from '#platform/database/index';
import { forbidden } from '#platform/errors';
import type { Input, Reading } from '#platform/features/index';
import { searchPeople } from './people-search';
import { teamOf } from './reporting-lines';
import {
  byName,
  hasNeverSignedIn,
  hasRole,
  presentUser,
  requireUser,
  selectUsers,
  type UserRow,
} from './user-queries';

export async function listUsers({ db, actor }: Reading, { query }: Input<'GET /users'>) {
  const { search, departmentId, role, team, neverSignedIn, from } = query;
  const administers = can(actor, 'administer');
  if (neverSignedIn && !administers) throw forbidden();
  const status = administers ? query.status : 'active';

  let users = selectUsers(db);
  if (status) users = users.where('status', '=', sql.lit(status));
  if (role) users = users.where(hasRole(role));
  if (departmentId) users = users.where('departmentId', '=', departmentId);
  if (neverSignedIn) users = users.where(hasNeverSignedIn);
  if (from) users = users.where('sortName', '>=', fold(from));
  if (search) users = users.where((await searchPeople(db, search)).condition);
  if (team) {
    const self = db.selectFrom('users').select('id').where('id', '=', actor.id);
    users = users.where('users.id', 'in', teamOf(db, actor.id).unionAll(self));
  }

  const { rows, nextCursor } = await fetchPage(users, query, byName());
  return { items: rows.map((row) => presentTo(actor, row)), nextCursor };
}

export async function getUser({ db, actor }: Reading, { params }: Input<'GET /users/:id'>) {
  return presentTo(actor, await requireUser(db, params.id));
}

export async function countStaff(db: Db) {
  const departments = await db
    .selectFrom('users')
    .select(({ fn }) => ['departmentId', fn.countAll<number>().as('people')])
    .where('status', '=', 'active')
    .groupBy('departmentId')
    .execute();
  return {
    headcount: sumBy(departments, ({ people }) => people),
    byDepartment: Object.fromEntries(departments.map((each) => [each.departmentId, each.people])),
  };
}

/** A coming last day, and the state of an account, are for HR and the person alone. */
function presentTo(actor: Actor, row: UserRow): User {
  const user = presentUser(row);
  if (actor.id === row.id || can(actor, 'administer')) return user;
  const shown = { ...user, lastDay: null, mustChangePassword: false, attendanceExempt: false };
  // A leaver's name stays beside their history, but how to reach them does not.
  return row.status === 'active' ? shown : { ...shown, email: null, phone: null };
}
