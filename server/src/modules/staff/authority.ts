import { can, type Role } from '@allone/domain/permissions';
import type { Db } from '#platform/database/index';
import { isAbove, managersOf } from './reporting-lines';
import { hasRole } from './user-queries';

interface Someone {
  id: string;
  role: Role;
}

export async function activeAdmins(db: Db) {
  const admins = await db
    .selectFrom('users')
    .select(['id', 'email', 'employeeCode'])
    .where(hasRole('hr_admin'))
    .where('status', '=', 'active')
    .execute();
  return admins.map(({ id, email, employeeCode }) => ({ id, login: email ?? employeeCode }));
}

export async function activeAdminIds(db: Db) {
  return (await activeAdmins(db)).map(({ id }) => id);
}

/**
 * Who a person's request goes to: the nearest one above with a manager's rights, else HR. That is
 * the person themselves only if they are the company's only HR admin.
 */
export async function approversOf(db: Db, personId: string): Promise<string[]> {
  const managers = await managersOf(db, personId);
  const nearest = managers.find(
    (manager) => manager.status === 'active' && can(manager, 'leadTeam'),
  );
  if (nearest) return [nearest.id];
  const others = (await activeAdminIds(db)).filter((id) => id !== personId);
  return others.length > 0 ? others : [personId];
}

/** Whether the actor has a manager's rights, and the person is in their team. */
export async function leads(db: Db, actor: Someone, personId: string) {
  return can(actor, 'leadTeam') && (await isAbove(db, actor.id, personId));
}

/**
 * HR decides for everyone, and a leader for their team. Nobody decides for themselves but a
 * company's only HR admin, and the caller marks that as self-approved.
 */
export async function mayDecideFor(db: Db, actor: Someone, personId: string) {
  if (!can(actor, 'administer')) return leads(db, actor, personId);
  return actor.id !== personId || (await activeAdminIds(db)).length === 1;
}

/** Whether the actor may see the person's work: their own, their team's, or anyone's. */
export async function maySee(db: Db, actor: Someone, personId: string) {
  return actor.id === personId || can(actor, 'overseeCompany') || leads(db, actor, personId);
}
