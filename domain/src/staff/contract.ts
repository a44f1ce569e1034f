import { z } from 'zod';
import { roles } from '../permissions';
import {
  clearable,
  date,
  id,
  instant,
  listOf,
  pageQuery,
  queryFlag,
  requiredText,
  text,
  type RouteTable,
} from '../wire';
import { IMPORT_LIMITS } from './staff-file';

export const user = z.object({
  id,
  companyId: id,
  fullName: z.string(),
  employeeCode: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  jobTitle: z.string().nullable(),
  role: z.enum(roles),
  departmentId: id,
  managerId: id.nullable(),
  status: z.enum(['active', 'disabled']),
  mustChangePassword: z.boolean(),
  startDate: date.nullable(),
  lastDay: date.nullable(),
  attendanceExempt: z.boolean(),
});
export type User = z.infer<typeof user>;

/** Just enough to show somebody beside another record. */
export const person = user.pick({ id: true, fullName: true, avatarUrl: true, status: true });
export type Person = z.infer<typeof person>;

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Not an e-mail address'));

const phone = requiredText(40).regex(/\d/, 'Not a phone number');

export const userFields = z.object({
  fullName: requiredText(120),
  // Sign-in tells an e-mail address from a code by its @.
  employeeCode: text(40)
    .regex(/^[^@]*$/, 'A code cannot hold an @')
    .optional(),
  email: clearable(email),
  phone: clearable(phone),
  jobTitle: clearable(requiredText(120)),
  role: z.enum(roles).optional(),
  departmentId: id.optional(),
  managerId: clearable(id),
  status: user.shape.status.optional(),
  startDate: clearable(date),
  lastDay: clearable(date),
  attendanceExempt: z.boolean().optional(),
});

/** The e-mail address is not here: it is a login, and an import matches people by it. */
export const profileFields = z.object({ phone: clearable(phone), avatarKey: id.nullish() });

const userFilter = z.object({
  /** The beginnings of words in a name, job title, code or e-mail address. */
  search: text(100).optional(),
  departmentId: id.optional(),
  role: z.enum(roles).optional(),
  /** Only HR sees people who have left. */
  status: user.shape.status.optional(),
  /** For HR: only those who have never set a password of their own. */
  neverSignedIn: queryFlag.optional(),
  /** Only the caller and everyone below them. */
  team: queryFlag.optional(),
  /** Starts the list at this place in the alphabet. */
  from: text(20).optional(),
});

/** What somebody needs for their first sign-in. It is handed over once, and never stored. */
export const slip = user
  .pick({ id: true, fullName: true, employeeCode: true, email: true })
  .extend({
    department: z.string(),
    temporaryPassword: z.string(),
    expiresAt: instant,
  });
export type Slip = z.infer<typeof slip>;

export const chartEntry = person.extend({
  ...user.pick({ jobTitle: true, departmentId: true }).shape,
  directReports: z.number(),
});
export type ChartEntry = z.infer<typeof chartEntry>;

export const handOverPart = z.object({
  kind: z.string(),
  count: z.number(),
  /** The titles of the first few. */
  examples: z.array(z.string()),
  needsSuccessor: z.boolean(),
});
export type HandOverPart = z.infer<typeof handOverPart>;

/** Rows are numbered as a spreadsheet shows them, and columns are named as the file names them. */
const importProblem = z.object({ row: z.number(), column: z.string(), message: z.string() });
export type ImportProblem = z.infer<typeof importProblem>;

const importedRow = z.object({
  row: z.number(),
  fullName: z.string(),
  values: z.array(
    z.object({ column: z.string(), before: z.string().nullable(), after: z.string() }),
  ),
});
export type ImportedRow = z.infer<typeof importedRow>;

export const importReport = z.object({
  counts: z.record(z.enum(['created', 'changed', 'unchanged', 'refused']), z.number()),
  /** This list and the next two hold the first 1,000. */
  created: z.array(importedRow),
  changed: z.array(importedRow),
  problems: z.array(importProblem),
  newDepartments: z.array(z.string()),
  ignoredColumns: z.array(z.string()),
  /** Empty in a preview. */
  slips: z.array(slip),
});
export type ImportReport = z.infer<typeof importReport>;

export const department = z.object({ id, companyId: id, name: z.string() });
export type Department = z.infer<typeof department>;

export const departmentFields = z.object({ name: requiredText(80) });

const fileQuery = z.object({ format: z.enum(['xlsx', 'csv']).default('xlsx') });

export const staffRoutes = {
  'GET /users': {
    summary: 'List people by name',
    query: pageQuery.extend(userFilter.shape),
    reply: listOf(user),
  },
  'GET /users/summary': {
    summary: 'Count the active people, in all and by department',
    reply: z.object({ headcount: z.number(), byDepartment: z.record(z.string(), z.number()) }),
  },
  'GET /users/chart': {
    summary: "A manager's direct reports, or with no manager given, the top of the org chart",
    query: pageQuery.extend({ managerId: id.optional() }),
    reply: listOf(chartEntry),
  },
  'GET /users/:id': { summary: 'One person', reply: user },
  'GET /users/:id/managers': {
    summary: 'The line from the top of the org chart down to a person, who comes last',
    reply: listOf(chartEntry),
  },
  'POST /users': {
    summary: 'Create an account. Its temporary password is shown only in this reply',
    access: 'administer',
    body: userFields.extend({ id: id.optional() }),
    reply: user.extend(slip.shape),
  },
  'PATCH /users/:id': {
    summary: 'Change, disable or re-enable an account',
    access: 'administer',
    body: userFields.partial(),
    reply: user,
  },
  'PATCH /me': { summary: "Change one's own phone or photo", body: profileFields, reply: user },
  'POST /users/import': {
    summary: 'Create and change people from an .xlsx, .csv or .tsv file, all or nothing',
    access: 'administer',
    query: z.object({ dryRun: queryFlag.default(false) }),
    upload: { maxBytes: IMPORT_LIMITS.megabytes * 1024 * 1024 },
    reply: importReport,
    perMinute: 30,
  },
  'GET /users/export': {
    summary: 'Everyone, as the table that the import reads',
    access: 'administer',
    query: fileQuery,
    reply: 'file',
    perMinute: 30,
  },
  'GET /users/template': {
    summary: 'An empty table for the import',
    access: 'administer',
    query: fileQuery,
    reply: 'file',
    perMinute: 30,
  },
  'GET /users/:id/hand-over': {
    summary: 'What somebody still holds, part by part',
    access: 'administer',
    reply: listOf(handOverPart),
  },
  'POST /users/:id/hand-over': {
    summary: 'Move one part of what somebody holds to a successor, or give it up',
    access: 'administer',
    body: z.object({ kind: requiredText(40), successorId: id.optional() }),
  },
  'GET /departments': { summary: 'List departments by name', reply: listOf(department) },
  'GET /departments/:id': { summary: 'One department', reply: department },
  'POST /departments': {
    summary: 'Create a department',
    access: 'administer',
    body: departmentFields.extend({ id: id.optional() }),
    reply: department,
  },
  'PATCH /departments/:id': {
    summary: 'Rename a department',
    access: 'administer',
    body: departmentFields,
    reply: department,
  },
  'DELETE /departments/:id': {
    summary: 'Remove a department in which nobody works',
    access: 'administer',
  },
} satisfies RouteTable;
