import type { Role } from '@allone/domain/permissions';
import { fold } from '@allone/domain/search';

/** The table's columns in order, as the export and the template head them. */
export const headings = {
  employeeCode: 'Employee code',
  fullName: 'Full name',
  email: 'E-mail',
  phone: 'Phone',
  jobTitle: 'Job title',
  role: 'Role',
  department: 'Department',
  manager: 'Manager',
  startDate: 'Start date',
  lastDay: 'Last day',
  attendanceExempt: 'Attendance exempt',
  status: 'Status',
};

export type Field = keyof typeof headings;
export const fields = Object.keys(headings) as Field[];

/** Joined in this order where a file has no full name. */
export const nameParts = ['givenName', 'middleName', 'familyName'] as const;
export type Column = Field | (typeof nameParts)[number];

export const roleNames = {
  employee: 'Employee',
  manager: 'Manager',
  hr_admin: 'HR admin',
  leadership: 'Leadership',
} satisfies Record<Role, string>;

export const statusNames = { active: 'Active', disabled: 'Left' };
export const flagName = (flag: boolean) => (flag ? 'Yes' : 'No');

/** A heading or a choice without its case, accents, spaces, punctuation or a note in brackets. */
export const plain = (text: string) => fold(text).replace(/\([^()]*\)|[^\p{L}\p{N}]/gu, '');

/** What each spelling in a list between commas stands for. */
export function spellings<Meaning extends string>(lists: Record<Meaning, string>) {
  const entries = Object.entries<string>(lists).flatMap(([meaning, list]) =>
    [meaning, ...list.split(',')].map((spelling) => [plain(spelling), meaning as Meaning] as const),
  );
  const meanings = new Map(entries);
  return (text: string) => meanings.get(plain(text));
}

const columnSpelled = spellings<Column>({
  employeeCode:
    'code, id, user id, employee id, employee no, employee number, emp code, emp id, emp no, staff code, staff id, staff no, staff number, personnel number, payroll number, mã nhân viên, mã nv',
  fullName: 'name, employee name, staff name, display name, họ và tên, họ tên',
  givenName: 'first name, forename',
  middleName: 'middle names',
  familyName: 'last name, surname',
  email: 'mail, e-mail address, work e-mail, company e-mail',
  phone:
    'phone number, phone no, mobile, mobile number, mobile no, mobile phone, cell, cell phone, telephone, tel, work phone, số điện thoại, điện thoại',
  jobTitle: 'title, job, position, designation, chức danh, chức vụ',
  role: 'user role, app role, access level, vai trò',
  department: 'dept, department name, phòng ban, bộ phận',
  manager:
    'reports to, line manager, supervisor, manager code, manager id, manager e-mail, manager name, quản lý',
  startDate:
    'start, started, starting date, first day, hire date, date of hire, date hired, joined, join date, joining date, date joined, date of joining, ngày bắt đầu, ngày vào làm',
  lastDay: 'last working day, end date, leaving date, termination date, ngày nghỉ việc',
  attendanceExempt: 'exempt, exempt from attendance, attendance exemption',
  status: 'account status',
});

/** "Phone (emergency contact)" must not end up in the directory. */
const NOT_FOR_COLLEAGUES =
  /\([^()]*\b(emergency|kin|spouse|home|personal|private|manager|supervisor|khan cap|ca nhan)\b/;

export function columnHeaded(heading: string) {
  const column = columnSpelled(heading) ?? columnSpelled(heading.replace('#', 'no'));
  return column !== 'manager' && column !== 'role' && NOT_FOR_COLLEAGUES.test(fold(heading))
    ? undefined
    : column;
}
