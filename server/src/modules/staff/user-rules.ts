import { lockRows, type Db } from '#platform/database/index';
import { conflict, invalid } from '#platform/errors';
import type { Change } from '#platform/features/index';
import { requireDepartment } from './departments';
import { isAbove } from './reporting-lines';
import { findUserByLogin, requireUser, type UserRow } from './user-queries';

type Checked = Pick<
  UserRow,
  'id' | 'employeeCode' | 'email' | 'departmentId' | 'managerId' | 'startDate' | 'lastDay'
>;

/** Manager cycles and the last admin span the whole staff list, so its changes take turns. */
export function lockStaffList({ db, company }: Change) {
  return lockRows(db, 'companies', [company.id]);
}

export async function checkUser(db: Db, user: Checked, before?: Checked) {
  await requireDepartment(db, user.departmentId);
  if (user.managerId && user.managerId !== before?.managerId) {
    await checkManager(db, user.id, user.managerId);
  }
  if (user.startDate && user.lastDay && user.lastDay < user.startDate) {
    throw invalid('lastDay', 'The last day is before the start date');
  }
  for (const field of ['employeeCode', 'email'] as const) {
    const holder = user[field] && (await findUserByLogin(db, user[field]));
    if (holder && holder.id !== user.id) {
      throw conflict('login_taken', `${holder.fullName} already has ${user[field]}`, field);
    }
  }
}

async function checkManager(db: Db, userId: string, managerId: string) {
  const manager = await requireUser(db, managerId);
  if (manager.status === 'disabled') throw invalid('managerId', `${manager.fullName} has left`);
  if (managerId === userId || (await isAbove(db, userId, managerId))) {
    throw conflict('manager_cycle', 'This would make somebody their own manager', 'managerId');
  }
}

export async function checkAnAdminRemains(db: Db) {
  const admin = await db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'hr_admin')
    .where('status', '=', 'active')
    .limit(1)
    .executeTakeFirst();
  if (!admin) throw conflict('last_admin', 'Make somebody else an HR admin first');
}
