import { mediaUrl } from '@allone/domain/media';
import type { Role } from '@allone/domain/permissions';
import type { Person, User } from '@allone/domain/staff';
import { compact } from 'es-toolkit';
import { sql, type ExpressionBuilder, type InferResult } from 'kysely';
import { prepare, prepareRemembered, type CompanyTables, type Db } from '#platform/database/index';
import type { Ordering } from '#platform/database/paging';
import { invalid, notFound } from '#platform/errors';
import { loginKey } from './staff-record';

export const selectUsers = (db: Db) =>
  db
    .selectFrom('users')
    .innerJoin('credentials', 'credentials.userId', 'users.id')
    .selectAll('users')
    .select('credentials.temporaryUntil');

export type UserRow = InferResult<ReturnType<typeof selectUsers>>[number];

/** For `selectUsers`. A sign-in counts once the person has replaced their temporary password. */
export const hasNeverSignedIn = (row: ExpressionBuilder<CompanyTables, 'credentials'>) =>
  row.and([row('temporaryUntil', 'is not', null), row.not(row.ref('hadOwnPassword'))]);

/** Few people have another role than employee, and an index holds just those. */
export const hasRole = (role: Role) => (row: ExpressionBuilder<CompanyTables, 'users'>) => {
  const matches = row('role', '=', role);
  return role === 'employee' ? matches : matches.and('role', '<>', sql.lit('employee'));
};

const findUser = prepare((db, { id }: { id: string }) =>
  selectUsers(db).where('users.id', '=', id),
);

export async function requireUser(db: Db, id: string): Promise<UserRow> {
  const [user] = await findUser(db, { id });
  if (!user) throw notFound('Person');
  return user;
}

/** For somebody named in a request: a 404 if unknown, and an error on the field if they have left. */
export async function requireActiveUser(db: Db, id: string, field = 'userId'): Promise<UserRow> {
  const user = await requireUser(db, id);
  if (user.status === 'disabled') throw invalid(field, `${user.fullName} has left`);
  return user;
}

const findPeople = prepareRemembered((db, { ids }: { ids: string[] }) =>
  db.selectFrom('users').select(['id', 'fullName', 'avatarKey', 'status']).where('id', 'in', ids),
);

/** Leavers are included. Nulls, repeats and unknown ids are passed over. */
export async function peopleByIds(db: Db, ids: Iterable<string | null | undefined>) {
  const wanted = compact([...new Set(ids)]);
  const rows = wanted.length > 0 ? await findPeople(db, { ids: wanted }) : [];
  return new Map<string, Person>(rows.map((row) => [row.id, presentPerson(row)]));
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
  return {
    id: row.id,
    fullName: row.fullName,
    avatarUrl: mediaUrl(row.avatarKey),
    status: row.status,
  };
}

/** The order of every list of people, for `fetchPage`. */
export function byName<Row extends { sortName: string; id: string }>(): Ordering<
  CompanyTables,
  'users',
  Row
> {
  return {
    by: [
      ['users.sortName', 'string'],
      ['users.id', 'string'],
    ],
    keyOf: (row) => [row.sortName, row.id],
  };
}
