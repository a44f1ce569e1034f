import type { Person, User } from '@allone/domain/staff';
import type { InferResult } from 'kysely';
import type { Db } from '#platform/database/index';
import { notFound } from '#platform/errors';

export const selectUsers = (db: Db) =>
  db
    .selectFrom('users')
    .innerJoin('credentials', 'credentials.userId', 'users.id')
    .selectAll('users')
    .select('credentials.temporaryUntil');

export type UserRow = InferResult<ReturnType<typeof selectUsers>>[number];

export async function requireUser(db: Db, id: string): Promise<UserRow> {
  const user = await selectUsers(db).where('users.id', '=', id).executeTakeFirst();
  if (!user) throw notFound('Person');
  return user;
}

/** Employee codes and e-mail addresses are compared in this form. */
export function loginKey(login: string) {
  return login.trim().normalize().toLowerCase();
}

export function findUserByLogin(db: Db, login: string): Promise<UserRow | undefined> {
  const column = login.includes('@') ? 'email' : 'codeKey';
  return selectUsers(db).where(column, '=', loginKey(login)).executeTakeFirst();
}

export function presentUser(row: UserRow): User {
  return {
    ...presentPerson(row),
    companyId: row.companyId,
    employeeCode: row.employeeCode,
    email: row.email,
    phone: row.phone,
    jobTitle: row.jobTitle,
    role: row.role,
    departmentId: row.departmentId,
    managerId: row.managerId,
    mustChangePassword: row.temporaryUntil !== null,
    startDate: row.startDate,
    lastDay: row.lastDay,
    attendanceExempt: row.attendanceExempt,
  };
}

export function presentPerson(
  row: Pick<UserRow, 'id' | 'fullName' | 'avatarKey' | 'status'>,
): Person {
  return { id: row.id, fullName: row.fullName, avatarUrl: null, status: row.status };
}
