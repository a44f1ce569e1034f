import type { Department } from '@allone/domain/staff';
import { audit } from '#platform/audit';
import { perStatement, type Db } from '#platform/database/index';
import { conflict } from '#platform/errors';
import type { Change, Input } from '#platform/features/index';
import { newId } from '#platform/ids';
import {
  defaultDepartment,
  departmentKey,
  requireDepartment,
  selectDepartments,
} from './department-queries';
import { departmentChanges } from './extension-points';
import { lockStaffList, saveStaff } from './save-staff';

export async function createDepartment(
  change: Change,
  { body }: Pick<Input<'POST /departments'>, 'body'>,
): Promise<Department> {
  const { id = newId(), name } = body;
  await lockStaffList(change);
  await checkNameIsFree(change.db, id, name);
  await addDepartments(change, [{ id, name }]);
  return { id, companyId: change.company.id, name };
}

export async function addDepartments(change: Change, departments: { id: string; name: string }[]) {
  for (const some of perStatement(departments)) {
    const rows = some.map(({ id, name }) => ({ id, name, nameKey: departmentKey(name) }));
    await change.db.insertInto('departments').values(rows).execute();
    await audit(
      change,
      ...some.map(
        (subject) =>
          ({ action: 'department.created', subject, after: { name: subject.name } }) as const,
      ),
    );
  }
  change.markStale('everyone', '/departments');
}

export async function renameDepartment(
  change: Change,
  { params: { id }, body: { name } }: Input<'PATCH /departments/:id'>,
): Promise<Department> {
  const { db } = change;
  await lockStaffList(change);
  const before = await requireDepartment(db, id);
  await checkNameIsFree(db, id, name);
  const nameKey = departmentKey(name);
  await db.updateTable('departments').set({ name, nameKey }).where('id', '=', id).execute();
  for (const react of departmentChanges.providers(change)) await react(change, { id, name });

  await audit(change, {
    action: 'department.updated',
    subject: { id, name },
    before,
    after: { name },
  });
  change.markStale('everyone', '/departments');
  return { ...before, name };
}

/** Leavers do not keep a department alive. They move to the default one, which the log records. */
export async function removeDepartment(
  change: Change,
  { params: { id } }: Input<'DELETE /departments/:id'>,
) {
  const { db } = change;
  await lockStaffList(change);
  const department = await requireDepartment(db, id);
  const members = await db.selectFrom('users').selectAll().where('departmentId', '=', id).execute();
  if (members.some(({ status }) => status === 'active')) {
    throw conflict('not_empty', `Move everyone out of ${department.name} first`);
  }

  const { id: departmentId } = await defaultDepartment(db, id);
  await saveStaff(
    change,
    members.map((before) => ({ before, after: { ...before, departmentId } })),
  );
  for (const react of departmentChanges.providers(change)) await react(change, { id, name: null });
  await db.deleteFrom('departments').where('id', '=', id).execute();

  const before = { name: department.name };
  await audit(change, { action: 'department.removed', subject: department, before });
  change.markStale('everyone', '/departments');
}

async function checkNameIsFree(db: Db, id: string, name: string) {
  const holder = await selectDepartments(db)
    .where('nameKey', '=', departmentKey(name))
    .executeTakeFirst();
  if (holder && holder.id !== id) {
    throw conflict('name_taken', `There is already a department ${holder.name}`, 'name');
  }
}
