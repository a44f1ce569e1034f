import { z } from 'zod';
import { person } from '../staff/contract';
import { date, id, instant, listOf, pageQuery, text, type RouteTable } from '../wire';
import { MAX_DECISIONS, NOTE_LENGTH } from './limits';

/** A waiting request, worded by its own feature so that the inbox can show any kind. */
export const approvalRequest = z.object({
  id,
  kind: z.string(),
  /** Such as "Leave". */
  kindLabel: z.string(),
  person,
  createdAt: instant,
  /** Such as "Sick leave" or a shift's name. */
  title: z.string(),
  from: date,
  to: date,
  /** The times that it is about, where it has any. */
  startsAt: instant.nullable(),
  endsAt: instant.nullable(),
  /** Facts that help the decision, such as "2 of 3 places taken". */
  detail: z.string().nullable(),
  /** The person's own words. */
  reason: z.string().nullable(),
  warning: z.string().nullable(),
  /** The app's screen that shows more. */
  path: z.string().nullable(),
});
export type ApprovalRequest = z.infer<typeof approvalRequest>;

const note = text(NOTE_LENGTH).optional();

/** `mine` were sent to the caller. `all` are those that the caller may decide. */
const reach = z.enum(['mine', 'all']).default('mine');

export const approvalRoutes = {
  'GET /approvals': {
    summary: 'Requests that wait for a decision, oldest first',
    access: 'leadTeam',
    query: pageQuery.extend({ reach, kind: text(40).optional() }),
    reply: listOf(approvalRequest),
  },
  'GET /approvals/counts': {
    summary: 'How many requests of each kind are waiting',
    access: 'leadTeam',
    query: z.object({ reach }),
    reply: listOf(z.object({ kind: z.string(), kindLabel: z.string(), count: z.number() })),
  },
  'POST /approvals/:id/approve': { summary: 'Approve a request', access: 'leadTeam' },
  'POST /approvals/:id/reject': {
    summary: 'Reject a request',
    access: 'leadTeam',
    body: z.object({ note }).nullish(),
  },
  'POST /approvals/decide': {
    summary: 'Decide several requests, in order. Each succeeds or fails by itself',
    access: 'leadTeam',
    body: z.object({ ids: z.array(id).min(1).max(MAX_DECISIONS), approved: z.boolean(), note }),
    reply: z.object({
      done: z.number(),
      failed: z.array(z.object({ id, code: z.string(), message: z.string() })),
    }),
  },
} satisfies RouteTable;
