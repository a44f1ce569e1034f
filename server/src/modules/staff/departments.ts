import { fold } from '@allone/domain/search';
import type { Department } from '@allone/domain/staff';
import { sortBy } from 'es-toolkit';
import { audit } from '#platform/audit';
import { wholeList, type Db } from '#platform/database/index';
import { conflict, notFound } from '#platform/errors';
import type { Change, Input, Scope } from '#platform/features/index';
import { newId } from '#platform/ids';

const selectDepartments = (db: Db) =>
  db.selectFrom('departments').select(['id', 'companyId', 'name']);

export async function listDepartments({ db }: Scope) {
  const departments = await selectDepartments(db).execute();
  return wholeList(sortBy(departments, [({ name }) => fold(name)]));
}

export async function requireDepartment(db: Db, id: string): Promise<Department> {
  const department = await selectDepartments(db).where('id', '=', id).executeTakeFirst();
  if (!department) throw notFound('Department');
  return department;
}

export async function createDepartment(
  change: Change,
  { body }: Pick<Input<'POST /departments'>, 'body'>,
): Promise<Department> {
  const { id = newId(), name } = body;
  const nameKey = await freeNameKey(change.db, id, name);
  await change.db.insertInto('departments').values({ id, name, nameKey }).execute();

  await audit(change, { action: 'department.created', subject: { id, name }, after: { name } });
  change.markStale('everyone', '/departments');
  return { id, companyId: change.company.id, name };
}

export async function renameDepartment(
  change: Change,
  { params: { id }, body: { name } }: Input<'PATCH /departments/:id'>,
): Promise<Department> {
  const department = await requireDepartment(change.db, id);
  const nameKey = await freeNameKey(change.db, id, name);
  await change.db.updateTable('departments').set({ name, nameKey }).where('id', '=', id).execute();

  await audit(change, {
    action: 'department.updated',
    subject: { id, name },
    before: department,
    after: { name },
  });
  change.markStale('everyone', '/departments');
  return { ...department, name };
}

async function freeNameKey(db: Db, id: string, name: string) {
  const nameKey = name.normalize().toLowerCase();
  const holder = await selectDepartments(db).where('nameKey', '=', nameKey).executeTakeFirst();
  if (holder && holder.id !== id) {
    throw conflict('name_taken', `There is already a department ${holder.name}`, 'name');
  }
  return nameKey;
}
