import { z } from 'zod';
import { person } from '../staff/contract';
import { taskStatuses } from '../tasks';
import {
  date,
  id,
  instant,
  listOf,
  pageQuery,
  queryFlag,
  text,
  type ClientEventTable,
  type RouteTable,
  type ServerEventTable,
} from '../wire';
import { peopleFigures } from './figures';

/** Strict, since a misspelt filter would pass the whole company off as a part of it. */
export const dashboardFilter = z.strictObject({
  /** Applies to attendance and shifts. */
  siteId: id.optional(),
  /** Applies to attendance, tasks and signatures. */
  departmentId: id.optional(),
  /** Applies to attendance, shifts and trends. Left out, it is always today. */
  date: date.optional(),
});
export type DashboardFilter = z.infer<typeof dashboardFilter>;

const count = z.int();

const turnout = z.object({ present: count, late: count, absent: count });
const peopleCounts = turnout.extend({
  headcount: count,
  notDue: count,
  onLeave: count,
  off: count,
});

const comparison = peopleCounts.extend({ id, name: z.string() });
export type Comparison = z.infer<typeof comparison>;

export const dashboard = z.object({
  date,
  asOf: instant,
  filter: dashboardFilter,
  attendance: peopleCounts.extend({ lastNight: turnout }),
  arrivals: z.array(z.object({ from: instant, to: instant, onTime: count, late: count })),
  sites: z.array(comparison),
  departments: z.array(comparison),
  /** Their lists are `GET /tasks`, with `overdue`, or with `status` and `closedSince`. */
  tasks: z.object({
    overdue: count,
    byStatus: z.record(z.enum(taskStatuses), count),
    closedSince: date,
  }),
  signatures: z.object({ pending: count }),
  shifts: z.object({
    from: date,
    to: date,
    slots: count,
    approved: count,
    capacity: count,
    /** A whole percentage. Null with no slots. */
    fillRate: z.int().nullable(),
    /** Slots that have yet to start and have places free. */
    short: count,
  }),
  waitingForHr: z.object({ requests: count, exceptions: count }),
});
export type Dashboard = z.infer<typeof dashboard>;

const trendDay = turnout.extend({ date, tasksFinished: count, tasksOnTime: count });
export type TrendDay = z.infer<typeof trendDay>;

const countedPerson = z.object({
  person,
  departmentId: id,
  /** The day whose story explains the row: for last night, the day before. */
  date,
  siteId: id.nullable(),
  arrivedAt: instant.nullable(),
  lateMinutes: count,
  shift: z.object({ startsAt: instant, endsAt: instant }).nullable(),
});
export type CountedPerson = z.infer<typeof countedPerson>;

const pendingSignature = z.object({
  id,
  documentId: id,
  title: z.string(),
  signer: person,
  askedAt: instant,
});
export type PendingSignature = z.infer<typeof pendingSignature>;

const countedSlot = z.object({
  id,
  name: z.string(),
  date,
  siteId: id,
  startsAt: instant,
  endsAt: instant,
  capacity: count,
  approvedCount: count,
  short: z.boolean(),
});
export type CountedSlot = z.infer<typeof countedSlot>;

const waitingRequest = z.object({ id, kindLabel: z.string(), person, createdAt: instant });
export type WaitingRequest = z.infer<typeof waitingRequest>;

const listQuery = dashboardFilter.extend(pageQuery.shape);

export const dashboardRoutes = {
  'GET /dashboard': {
    summary: "A day's figures for the company, or for a site or department",
    access: 'overseeCompany',
    query: dashboardFilter,
    reply: dashboard,
  },
  'GET /dashboard/trends': {
    summary: 'Attendance and finished tasks on each of the 7 or 30 days up to the date',
    access: 'overseeCompany',
    query: dashboardFilter.extend({
      days: z.coerce
        .number<number>()
        .pipe(z.literal([7, 30], 'Use 7 or 30'))
        .default(7),
    }),
    reply: listOf(trendDay),
  },
  'GET /dashboard/lists/people': {
    access: 'overseeCompany',
    summary: 'The people behind an attendance figure, by name',
    query: listQuery.extend({
      figure: z.enum(peopleFigures),
      lastNight: queryFlag.optional(),
      search: text(100).optional(),
    }),
    reply: listOf(countedPerson),
  },
  'GET /dashboard/lists/signatures': {
    access: 'overseeCompany',
    summary: 'The signatures whose turn it is, longest waiting first',
    query: listQuery,
    reply: listOf(pendingSignature),
  },
  'GET /dashboard/lists/slots': {
    access: 'overseeCompany',
    summary: "The week's slots, or only the short-staffed ones",
    query: listQuery.extend({ short: queryFlag.optional() }),
    reply: listOf(countedSlot),
  },
  'GET /dashboard/lists/requests': {
    access: 'overseeCompany',
    summary: 'The requests that wait for HR, oldest first',
    query: listQuery,
    reply: listOf(waitingRequest),
  },
} satisfies RouteTable;

export const dashboardClientEvents = {
  'dashboard:watch': {
    summary: 'Receive `dashboard:update` for this filter now, and whenever a figure changes',
    access: 'overseeCompany',
    payload: dashboardFilter,
  },
  'dashboard:unwatch': {
    summary: 'Stop receiving `dashboard:update` for this filter',
    payload: dashboardFilter,
  },
} satisfies ClientEventTable;

export const dashboardServerEvents = {
  'dashboard:update': { summary: 'The current figures', payload: dashboard },
} satisfies ServerEventTable;
