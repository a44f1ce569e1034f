import { dateIn } from '@allone/domain/calendar';
import { conflict, invalid } from '#platform/errors';
import type { Scope } from '#platform/features/index';
import { requireDepartment } from './department-queries';
import type { StaffRecord } from './extension-points';
import { isAbove } from './reporting-lines';
import { lastDayProblem, type StaffEdit } from './staff-record';
import { findUserByLogin, requireActiveUser } from './user-queries';

/** The rules for one person's edit that need the rest of the staff list. */
export async function checkEdit({ db, company, now }: Scope, person: StaffRecord, edit: StaffEdit) {
  if (edit.employeeCode === '') throw invalid('employeeCode', 'Required');
  const problem = lastDayProblem(person, edit, dateIn(company.zone, now));
  if (problem) throw invalid('lastDay', problem);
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
