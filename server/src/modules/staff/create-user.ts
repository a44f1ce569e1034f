import { dateIn } from '@allone/domain/calendar';
import type { Db } from '#platform/database/index';
import { conflict } from '#platform/errors';
import type { Change, Input } from '#platform/features/index';
import { newId } from '#platform/ids';
import { defaultDepartment, requireDepartment } from './department-queries';
import { lockStaffList, saveStaff } from './save-staff';
import { prepareSlip } from './slips';
import { blankRecord, edited, generateCode } from './staff-record';
import { findUserByLogin, peopleByIds, presentUser, requireUser } from './user-queries';
import { checkEdit } from './user-rules';

export async function createUser(change: Change, { body }: Pick<Input<'POST /users'>, 'body'>) {
  const { db, company, now } = change;
  const { id = newId(), ...fields } = body;
  await lockStaffList(change);
  if ((await peopleByIds(db, [id])).has(id)) {
    throw conflict('already_exists', 'Already added. Reset their password to get a sign-in slip');
  }

  const department = await (fields.departmentId
    ? requireDepartment(db, fields.departmentId)
    : defaultDepartment(db));
  const blank = blankRecord(id, department.id, now);
  const edit = { ...fields, employeeCode: fields.employeeCode || (await freeCode(db)) };
  await checkEdit(change, blank, edit);

  const after = edited(blank, edit, dateIn(company.zone, now));
  const { slip, credential } = prepareSlip(change, after, department.name);
  await saveStaff(change, [{ before: null, after }], [credential]);
  return { ...presentUser(await requireUser(db, id)), ...slip };
}

async function freeCode(db: Db): Promise<string> {
  const code = generateCode();
  return (await findUserByLogin(db, code)) ? freeCode(db) : code;
}
