import { z } from 'zod';
import { person } from '../../staff/contract';
import {
  date,
  id,
  instant,
  listOf,
  month,
  pageQuery,
  requiredText,
  text,
  type RouteTable,
} from '../../wire';
import { leaveParts, leaveTypes } from '../leave';
import { REASON_LENGTH, spanOfAtMost } from './common';

export const leaveStatuses = ['pending', 'approved', 'rejected', 'withdrawn'] as const;
export type LeaveStatus = (typeof leaveStatuses)[number];

export const leaveRequest = z.object({
  id,
  person,
  from: date,
  to: date,
  part: z.enum(leaveParts),
  status: z.enum(leaveStatuses),
  /** The working days that it costs. */
  days: z.number(),
  /** These three are null for a caller who may know only that the person is on leave. */
  type: z.enum(leaveTypes).nullable(),
  reason: z.string().nullable(),
  decisionNote: z.string().nullable(),
  decidedBy: person.nullable(),
  selfApproved: z.boolean(),
  createdAt: instant,
  canWithdraw: z.boolean(),
});
export type LeaveRequest = z.infer<typeof leaveRequest>;

const leaveDates = z.object({
  from: date,
  to: date,
  part: z.enum(leaveParts).default('whole'),
  /** Somebody whom the caller may decide for. Their leave is approved at once. */
  userId: id.nullish(),
});

export const leaveFields = leaveDates
  .extend({ id: id.optional(), type: z.enum(leaveTypes), reason: text(REASON_LENGTH).optional() })
  .superRefine(spanOfAtMost(366))
  .refine(({ from, to, part }) => part === 'whole' || from === to, {
    path: ['part'],
    message: 'Half a day needs a single date',
  });

export const holiday = z.object({ id, date, name: z.string() });
export type Holiday = z.infer<typeof holiday>;

export const holidayFields = z
  .object({ name: requiredText(80), from: date, to: date })
  .superRefine(spanOfAtMost(31));

export const leaveRoutes = {
  'GET /shifts/leave': {
    summary: "The caller's leave, latest first",
    query: pageQuery,
    reply: listOf(leaveRequest),
  },
  'GET /shifts/leave/cost': {
    summary: 'How many working days some leave would cost',
    query: leaveDates.superRefine(spanOfAtMost(366)),
    reply: z.object({ days: z.number() }),
  },
  'GET /shifts/leave/team': {
    summary: 'Pending and approved leave on a date: of the team, or everyone for HR and leadership',
    access: 'leadTeam',
    query: pageQuery.extend({ date, departmentId: id.optional() }),
    reply: listOf(leaveRequest),
  },
  'GET /shifts/leave/calendar': {
    summary: 'How many of those people have leave on each date of a month',
    access: 'leadTeam',
    query: z.object({ month, departmentId: id.optional() }),
    reply: listOf(z.object({ date, approved: z.number(), pending: z.number() })),
  },
  'POST /shifts/leave': {
    summary: 'Ask for leave, which is decided in the approvals inbox',
    body: leaveFields,
    reply: leaveRequest,
  },
  'POST /shifts/leave/:id/withdraw': {
    summary: 'Withdraw leave. Once approved leave has begun, only a manager or HR can',
    reply: leaveRequest,
  },
  'GET /shifts/holidays': {
    summary: "The company's holidays in a year",
    query: z.object({ year: z.coerce.number<number>().int().min(1900).max(2199) }),
    reply: listOf(holiday),
  },
  'POST /shifts/holidays': {
    summary: 'Declare a holiday of one date or several',
    access: 'administer',
    body: holidayFields,
    reply: listOf(holiday),
  },
  'DELETE /shifts/holidays/:id': { summary: 'Remove a holiday', access: 'administer' },
} satisfies RouteTable;
