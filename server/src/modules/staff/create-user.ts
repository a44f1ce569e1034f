import { randomInt } from 'node:crypto';
import { fold } from '@allone/domain/search';
import { audit } from '#platform/audit';
import { saveCredentials } from '#platform/auth/index';
import type { Db } from '#platform/database/index';
import type { Change, Input } from '#platform/features/index';
import { newId } from '#platform/ids';
import { staffChanges } from './extension-points';
import { findUserByLogin, loginKey, presentUser, requireUser } from './user-queries';
import { checkUser, lockStaffList } from './user-rules';

export async function createUser(change: Change, { body }: Pick<Input<'POST /users'>, 'body'>) {
  const { db, now, services } = change;
  await lockStaffList(change);

  const fields = {
    role: 'employee' as const,
    status: 'active' as const,
    email: null,
    managerId: null,
    startDate: null,
    lastDay: null,
    ...body,
    id: body.id ?? newId(),
    employeeCode: body.employeeCode ?? (await generateEmployeeCode(db)),
    departmentId: body.departmentId ?? (await firstDepartmentId(db)),
  };
  await checkUser(db, fields);
  await db
    .insertInto('users')
    .values({
      ...fields,
      sortName: fold(fields.fullName),
      codeKey: loginKey(fields.employeeCode),
      createdAt: now,
    })
    .execute();
  const { password, credential } = services.passwords.temporary(now);
  await saveCredentials(db, [{ ...credential, userId: fields.id }]);

  const { id, ...after } = fields;
  await audit(change, { action: 'user.created', subject: { id, name: fields.fullName }, after });
  const user = await requireUser(db, id);
  for (const react of staffChanges.providers(change))
    await react(change, [{ before: null, after: user }]);
  change.markStale('everyone', '/users');
  return { ...presentUser(user), temporaryPassword: password };
}

/** Unlike the numbers that payroll systems hand out, so that a later import never meets one. */
async function generateEmployeeCode(db: Db): Promise<string> {
  const code = `AO-${randomInt(100_000, 1_000_000)}`;
  return (await findUserByLogin(db, code)) ? generateEmployeeCode(db) : code;
}

async function firstDepartmentId(db: Db) {
  const { id } = await db
    .selectFrom('departments')
    .select('id')
    .orderBy((row) => row('nameKey', '=', 'general'), 'desc')
    .orderBy('id')
    .limit(1)
    .executeTakeFirstOrThrow();
  return id;
}
