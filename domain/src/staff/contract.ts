import { z } from 'zod';
import { roles } from '../permissions';
import {
  clearable,
  date,
  id,
  listOf,
  pageQuery,
  queryFlag,
  requiredText,
  text,
  type RouteTable,
} from '../wire';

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

export const userFields = z.object({
  fullName: requiredText(120),
  // Sign-in tells an e-mail address from a code by its @.
  employeeCode: requiredText(40)
    .regex(/^[^@]*$/, 'A code cannot hold an @')
    .optional(),
  email: clearable(email),
  phone: clearable(requiredText(40)),
  jobTitle: clearable(requiredText(120)),
  role: z.enum(roles).optional(),
  departmentId: id.optional(),
  managerId: clearable(id),
  status: user.shape.status.optional(),
  startDate: clearable(date),
  lastDay: clearable(date),
  attendanceExempt: z.boolean().optional(),
});

export const userFilter = z.object({
  /** The beginnings of words in a name, job title, code or e-mail address. */
  search: text(100).optional(),
  departmentId: id.optional(),
  role: z.enum(roles).optional(),
  /** Only HR sees people who have left. */
  status: user.shape.status.optional(),
  /** Only the caller and everyone below them. */
  team: queryFlag.optional(),
});
export type UserFilter = z.infer<typeof userFilter>;

export const department = z.object({ id, companyId: id, name: z.string() });
export type Department = z.infer<typeof department>;

export const departmentFields = z.object({ name: requiredText(80) });

export const staffRoutes = {
  'GET /users': {
    summary: 'List people by name',
    query: pageQuery.extend(userFilter.shape),
    reply: listOf(user),
  },
  'GET /users/:id': { summary: 'One person', reply: user },
  'POST /users': {
    summary: 'Create an account. Its temporary password is shown only in this reply',
    access: 'administer',
    body: userFields.extend({ id: id.optional() }),
    reply: user.extend({ temporaryPassword: z.string() }),
  },
  'PATCH /users/:id': {
    summary: 'Change, disable or re-enable an account',
    access: 'administer',
    body: userFields.partial(),
    reply: user,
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
} satisfies RouteTable;
