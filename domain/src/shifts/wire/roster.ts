import { z } from 'zod';
import { person } from '../../staff/contract';
import { date, id, instant, listOf, pageQuery, type RouteTable } from '../../wire';
import { leaveParts } from '../leave';
import { bulkOutcome, removalFields, shiftView, spanOfAtMost } from './common';

export const myDay = z.object({
  date,
  shifts: z.array(
    shiftView.extend({
      /** Some of the others on the shift. */
      colleagues: z.array(person),
      hasMoreColleagues: z.boolean(),
    }),
  ),
  leave: z.enum(leaveParts).nullable(),
  holiday: z.string().nullable(),
});
export type MyDay = z.infer<typeof myDay>;

/** What Home says of a person's schedule. */
export const shiftsToday = z.object({
  /** Today's, and last night's while it lasts. */
  shifts: z.array(shiftView),
  /** The first one after today, within a week. */
  next: shiftView.nullable(),
  leave: z.enum(leaveParts).nullable(),
  holiday: z.string().nullable(),
});
export type ShiftsToday = z.infer<typeof shiftsToday>;

export const rosterShift = z.object({
  name: z.string(),
  startsAt: instant,
  endsAt: instant,
  status: z.enum(['pending', 'approved']),
  /** Both are null for a pattern's shift. */
  slotId: id.nullable(),
  registrationId: id.nullable(),
});
export type RosterShift = z.infer<typeof rosterShift>;

export const rosterDay = z.object({
  date,
  shifts: z.array(rosterShift),
  leave: z.enum(leaveParts).nullable(),
  /** The person was taken off their pattern's shift. */
  skipped: z.boolean(),
});
export type RosterDay = z.infer<typeof rosterDay>;

export const rosterRow = z.object({
  person,
  /** Of approved shifts, less their breaks. */
  minutes: z.number(),
  /** Only the dates that hold something. */
  days: z.array(rosterDay),
  canArrange: z.boolean(),
});
export type RosterRow = z.infer<typeof rosterRow>;

export const rosterRoutes = {
  'GET /shifts/mine': {
    summary: "The caller's days, with who else is on each shift",
    query: z.object({ from: date, to: date }).superRefine(spanOfAtMost(31)),
    reply: listOf(myDay),
  },
  'GET /shifts/roster': {
    summary: "People by days: the caller's team, or everyone for HR and leadership",
    access: 'leadTeam',
    query: pageQuery
      .extend({ from: date, to: date, departmentId: id.optional(), userId: id.optional() })
      .superRefine(spanOfAtMost(31)),
    reply: listOf(rosterRow),
  },
  'POST /shifts/roster/copy': {
    summary: "Repeat last week's places in the week of a date. For HR it publishes the slots too",
    access: 'leadTeam',
    body: z.object({ date, departmentId: id.optional() }),
    reply: bulkOutcome.extend({ published: z.number() }),
  },
  'POST /shifts/roster/remove': {
    summary: "Take a person off one of their pattern's shifts, and perhaps put another on it",
    access: 'leadTeam',
    body: removalFields.extend({ userId: id, date, startsAt: instant }),
  },
  'POST /shifts/roster/restore': {
    summary: "Put a person back on their pattern's shift",
    access: 'leadTeam',
    body: z.object({ userId: id, date }),
  },
} satisfies RouteTable;
