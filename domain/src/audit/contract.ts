import { z } from 'zod';
import { person } from '../staff/contract';
import { date, id, instant, listOf, pageQuery, text, type RouteTable } from '../wire';

const values = z.record(z.string(), z.unknown()).nullable();

export const auditEntry = z.object({
  id,
  at: instant,
  /** Null for the operator and for timed work. */
  actor: person.nullable(),
  /** What kind of thing, and what happened to it, such as `site.created`. */
  action: z.string(),
  subject: z.object({ id: z.string(), name: z.string() }),
  before: values,
  after: values,
  /** What the ids in `before` and `after` stand for, where that is known. */
  names: z.record(z.string(), z.string()),
});
export type AuditEntry = z.infer<typeof auditEntry>;

export const auditRoutes = {
  'GET /audit': {
    summary: 'Administrative changes and decisions, newest first',
    access: 'overseeCompany',
    query: pageQuery.extend({
      action: text(100).optional(),
      actorId: id.optional(),
      subjectId: id.optional(),
      from: date.optional(),
      to: date.optional(),
    }),
    reply: listOf(auditEntry),
  },
  'GET /audit/actions': {
    summary: 'The actions that occur in the log',
    access: 'overseeCompany',
    reply: listOf(z.string()),
  },
} satisfies RouteTable;
