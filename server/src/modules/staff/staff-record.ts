import { randomInt } from 'node:crypto';
import type { CalendarDate, Instant } from '@allone/domain/calendar';
import { fold } from '@allone/domain/search';
import { isUndefined, omitBy } from 'es-toolkit';
import type { StaffRecord } from './extension-points';

/** What HR decides about a person, and so what the audit log records. */
export const staffFields = [
  'fullName',
  'employeeCode',
  'email',
  'phone',
  'jobTitle',
  'role',
  'departmentId',
  'managerId',
  'status',
  'startDate',
  'lastDay',
  'attendanceExempt',
] as const;

export type StaffEdit = Partial<Pick<StaffRecord, (typeof staffFields)[number]>>;

/** Employee codes and e-mail addresses are compared in this form. */
export function loginKey(login: string) {
  return login.trim().normalize().toLowerCase();
}

/** Unlike the numbers that payroll systems hand out, so that a later import never meets one. */
export const generateCode = () => `AO-${randomInt(100_000, 1_000_000)}`;
export const isGeneratedCode = (code: string) => /^AO-\d{6}$/.test(code);

/** Somebody new, before anything is known of them. */
export function blankRecord(id: string, departmentId: string, now: Instant): StaffRecord {
  return {
    id,
    departmentId,
    fullName: '',
    sortName: '',
    employeeCode: '',
    codeKey: '',
    email: null,
    phone: null,
    avatarKey: null,
    jobTitle: null,
    role: 'employee',
    managerId: null,
    status: 'active',
    startDate: null,
    lastDay: null,
    attendanceExempt: false,
    createdAt: now,
  };
}

export function edited(record: StaffRecord, edit: StaffEdit, today: CalendarDate): StaffRecord {
  const after = { ...record, ...omitBy(edit, isUndefined) };
  after.sortName = fold(after.fullName);
  after.codeKey = loginKey(after.employeeCode);
  if (after.status === record.status) return after;

  // A leaver without a last day would be absent for ever, and one who is back would leave again.
  const lastDayHasCome = after.lastDay !== null && after.lastDay <= today;
  if (after.status === 'disabled' && !lastDayHasCome) after.lastDay = today;
  if (after.status === 'active' && lastDayHasCome) after.lastDay = null;
  return after;
}

/** Somebody who is disabled before they start keeps such dates, so only an edit is checked. */
export function lastDayProblem(record: StaffRecord, edit: StaffEdit, today: CalendarDate) {
  const { startDate = record.startDate, lastDay = record.lastDay, status = record.status } = edit;
  const staysOn = edit.lastDay === null || (edit.lastDay ?? today) > today;
  if (status === 'disabled' && staysOn) {
    return 'Somebody who has left needs a last day, today or earlier';
  }
  const changed = startDate !== record.startDate || lastDay !== record.lastDay;
  const endsBeforeStart = startDate !== null && lastDay !== null && lastDay < startDate;
  return changed && endsBeforeStart ? 'The last day is before the start date' : undefined;
}
