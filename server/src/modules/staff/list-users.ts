import { can } from '@allone/domain/permissions';
import { fold } from '@allone/domain/search';
import type { User } from '@allone/domain/staff';
import type { Actor } from '#platform/auth/index';
import { fetchPage } from '#platform/database/index';
import type { Input, Reading } from '#platform/features/index';
import { teamOf } from './reporting-lines';
import { presentUser, requireUser, selectUsers, type UserRow } from './user-queries';

export async function listUsers({ db, actor }: Reading, { query }: Input<'GET /users'>) {
  const { search, departmentId, role, team } = query;
  const status = can(actor, 'administer') ? query.status : 'active';
  let users = selectUsers(db);
  if (status) users = users.where('status', '=', status);
  if (role) users = users.where('role', '=', role);
  if (departmentId) users = users.where('departmentId', '=', departmentId);
  if (search) users = users.where('sortName', 'like', `%${fold(search)}%`);
  if (team) {
    users = users.where((row) =>
      row('users.id', '=', actor.id).or('users.id', 'in', teamOf(db, actor.id)),
    );
  }
  const { rows, nextCursor } = await fetchPage(users, query, {
    by: [
      ['users.sortName', 'string'],
      ['users.id', 'string'],
    ],
    keyOf: (row) => [row.sortName, row.id],
  });
  return { items: rows.map((row) => presentTo(actor, row)), nextCursor };
}

export async function getUser({ db, actor }: Reading, { params }: Input<'GET /users/:id'>) {
  return presentTo(actor, await requireUser(db, params.id));
}

/** A coming last day, and the state of an account, are for HR and the person alone. */
function presentTo(actor: Actor, row: UserRow): User {
  const user = presentUser(row);
  if (actor.id === row.id || can(actor, 'administer')) return user;
  return { ...user, lastDay: null, mustChangePassword: false, attendanceExempt: false };
}
