import { fold } from '@allone/domain/search';
import type { Department } from '@allone/domain/staff';
import { sortBy } from 'es-toolkit';
import type { Db } from '#platform/database/index';
import { conflict, notFound } from '#platform/errors';

export const selectDepartments = (db: Db) =>
  db.selectFrom('departments').select(['id', 'companyId', 'name']);

/** Department names are compared in this form. */
export const departmentKey = (name: string) => name.normalize().replace(/\s+/g, ' ').toLowerCase();

export async function allDepartments(db: Db): Promise<Department[]> {
  return sortBy(await selectDepartments(db).execute(), [({ name }) => fold(name)]);
}

export async function requireDepartment(db: Db, id: string): Promise<Department> {
  const department = await selectDepartments(db).where('id', '=', id).executeTakeFirst();
  if (!department) throw notFound('Department');
  return department;
}

/** For somebody who is given none: General, or else the oldest. */
export async function defaultDepartment(db: Db, exceptId = ''): Promise<Department> {
  const department = await selectDepartments(db)
    .where('id', '<>', exceptId)
    .orderBy((row) => row('nameKey', '=', 'general'), 'desc')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  if (!department) throw conflict('last_department', 'A company needs at least one department');
  return department;
}

/** A subquery for a department's people, leavers included. */
export function membersOf(db: Db, departmentId: string) {
  return db.selectFrom('users').select('users.id').where('departmentId', '=', departmentId);
}
