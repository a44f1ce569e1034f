import { z } from 'zod';
import { daysBetween, type DateRange } from '../../calendar';
import { person } from '../../staff/contract';
import { date, id, instant, listOf, pageQuery, requiredText, type RouteTable } from '../../wire';
import { requestKinds } from '../extra-time';
import { exportLayouts, MAX_PERIOD_DAYS } from '../periods';
import { exceptionFlags } from '../record';
import { figures } from './days';

function withPeriod<Shape extends z.ZodRawShape>(shape: Shape) {
  const isPeriod = (value: unknown) => {
    const { from, to } = value as DateRange;
    return from <= to && daysBetween(from, to) < MAX_PERIOD_DAYS;
  };
  const message = `A period ends on or after its first day, and has at most ${MAX_PERIOD_DAYS} days`;
  return z.object({ from: date, to: date, ...shape }).refine(isPeriod, { path: ['to'], message });
}

export const periodFields = withPeriod({});

const whose = { departmentId: id.optional() };

export const timesheetRow = z.object({
  person,
  employeeCode: z.string(),
  department: z.string(),
  /** With the adjustments. */
  figures,
  /** Changes to earlier, locked days that are paid in this period. */
  adjustments: z.array(z.object({ date, figures })),
});
export type TimesheetRow = z.infer<typeof timesheetRow>;

export const departmentTotals = z.object({ id, name: z.string(), people: z.int(), figures });
export type DepartmentTotals = z.infer<typeof departmentTotals>;

export const lockedPeriod = z.object({
  id,
  from: date,
  to: date,
  lockedBy: person,
  lockedAt: instant,
  reopened: z.object({ by: person, at: instant, reason: z.string() }).nullable(),
});
export type LockedPeriod = z.infer<typeof lockedPeriod>;

export const unresolvedItem = z.object({
  id,
  person,
  date,
  what: z.array(z.enum([...exceptionFlags, ...requestKinds, 'still_open'])),
});
export type UnresolvedItem = z.infer<typeof unresolvedItem>;

export const timesheetRoutes = {
  'GET /attendance/timesheet': {
    summary: "Each person's totals for a period, by name: one's own, the team's or everyone's",
    query: withPeriod({ ...pageQuery.shape, ...whose }),
    reply: listOf(timesheetRow),
  },
  'GET /attendance/timesheet/departments': {
    summary: 'The same totals for each department',
    query: periodFields,
    reply: listOf(departmentTotals),
    perMinute: 60,
  },
  'GET /attendance/timesheet/export': {
    summary: 'The timesheet as a file, with a row for each person, day or department',
    query: withPeriod({
      ...whose,
      format: z.enum(['xlsx', 'csv']).default('xlsx'),
      by: z.enum(exportLayouts).default('person'),
      /** For HR: the figures that this period stored, even if it has been reopened since. */
      periodId: id.optional(),
    }),
    reply: 'file',
    perMinute: 20,
  },
  'GET /attendance/unresolved': {
    summary: 'What should be settled before a period is locked: the count, and the oldest 100',
    access: 'administer',
    query: periodFields,
    reply: z.object({ count: z.int(), items: z.array(unresolvedItem) }),
  },
  'GET /attendance/periods': {
    summary: 'Periods that are or were locked, latest first',
    access: 'leadTeam',
    reply: listOf(lockedPeriod),
  },
  'POST /attendance/periods': {
    summary: 'Lock a period that has ended, and store its figures',
    access: 'administer',
    body: withPeriod({ despiteUnresolved: z.boolean().optional() }),
    reply: lockedPeriod,
  },
  'POST /attendance/periods/:id/reopen': {
    summary: 'Reopen a period. Its stored figures are kept',
    access: 'administer',
    body: z.object({ reason: requiredText(500) }),
    reply: lockedPeriod,
  },
} satisfies RouteTable;
