import { z } from 'zod';
import { date, id, listOf, requiredText, type RouteTable } from '../../wire';
import { MAX_CREWS, MAX_CYCLE_DAYS } from '../pattern';

export const shiftPattern = z.object({
  id,
  name: z.string(),
  /** A date on which the first crew works the first of the days. */
  startsOn: date,
  crews: z.number(),
  /** A template for each day of the cycle, or null for a day off. */
  days: z.array(id.nullable()),
  /** How many people each crew has, counting those who are yet to start. */
  crewSizes: z.array(z.number()),
  /** Whoever joins one of these departments gets the pattern. */
  departmentIds: z.array(id),
});
export type ShiftPattern = z.infer<typeof shiftPattern>;

const crewsMessage = `Use a whole number from 1 to ${MAX_CREWS}`;
const crewNumber = z.int(crewsMessage).min(1, crewsMessage).max(MAX_CREWS, crewsMessage);

export const patternFields = z.object({
  name: requiredText(60),
  days: z
    .array(id.nullable())
    .max(MAX_CYCLE_DAYS, `Use at most ${MAX_CYCLE_DAYS} days`)
    .refine((days) => days.some(Boolean), 'Give at least one day a shift'),
  crews: crewNumber.optional(),
  /** By default this week's Monday, so that seven days make a weekly pattern. */
  startsOn: date.optional(),
});

const whom = z.object({
  userIds: z.array(id).max(1000).optional(),
  departmentIds: z.array(id).max(100).optional(),
  /** By default today. A shift that has begun is never changed. */
  from: date.optional(),
});

const namesSomebody = ({ userIds = [], departmentIds = [] }: z.infer<typeof whom>) =>
  userIds.length + departmentIds.length > 0;
const nobodyNamed = { path: ['userIds'], message: 'Choose people or a department' };

export const assignPatternFields = whom
  .extend({
    /** Left out, people are shared evenly between the crews. */
    crew: crewNumber.nullish(),
  })
  .refine(namesSomebody, nobodyNamed);

const peopleCount = z.object({ people: z.number() });

export const patternRoutes = {
  'GET /shifts/patterns': {
    summary: 'List weekly patterns and rotations by name',
    access: 'administer',
    reply: listOf(shiftPattern),
  },
  'GET /shifts/patterns/:id': { summary: 'One pattern', access: 'administer', reply: shiftPattern },
  'POST /shifts/patterns': {
    summary: 'Create a weekly pattern or a rotation',
    access: 'administer',
    body: patternFields.extend({ id: id.optional() }),
    reply: shiftPattern,
  },
  'PATCH /shifts/patterns/:id': {
    summary: 'Rename a pattern, or change its days from tomorrow',
    access: 'administer',
    body: patternFields.pick({ name: true, days: true }).partial(),
    reply: shiftPattern,
  },
  'DELETE /shifts/patterns/:id': {
    summary: 'End a pattern for everyone after today',
    access: 'administer',
  },
  'POST /shifts/patterns/:id/assign': {
    summary: 'Give a pattern to people or whole departments from a date, in place of their own',
    access: 'administer',
    body: assignPatternFields,
    reply: peopleCount,
  },
  'POST /shifts/patterns/:id/unassign': {
    summary: 'Take people or whole departments off a pattern from a date',
    access: 'administer',
    body: whom.refine(namesSomebody, nobodyNamed),
    reply: peopleCount,
  },
} satisfies RouteTable;
