import type { Db } from '#platform/database/index';
import { conflict, invalid } from '#platform/errors';
import { requireDepartment } from './department-queries';
import type { StaffRecord } from './extension-points';
import { isAbove } from './reporting-lines';
import { endsBeforeStart, type StaffEdit } from './staff-record';
import { findUserByLogin, requireActiveUser } from './user-queries';

/** The rules for one person's edit that need the rest of the staff list. */
export async function checkEdit(db: Db, person: StaffRecord, edit: StaffEdit) {
  if (edit.employeeCode === '') throw invalid('employeeCode', 'Required');
  if (endsBeforeStart(person, edit)) {
    throw invalid('lastDay', 'The last day is before the start date');
  }
  if (edit.departmentId) await requireDepartment(db, edit.departmentId);

  if (edit.managerId && edit.managerId !== person.managerId) {
    await requireActiveUser(db, edit.managerId, 'managerId');
    if (edit.managerId === person.id || (await isAbove(db, person.id, edit.managerId))) {
      throw conflict('manager_cycle', 'This would make somebody their own manager', 'managerId');
    }
  }

  for (const field of ['employeeCode', 'email'] as const) {
    const holder = edit[field] && (await findUserByLogin(db, edit[field]));
    if (holder && holder.id !== person.id) {
      throw conflict('login_taken', `${holder.fullName} already has ${edit[field]}`, field);
    }
  }
}
