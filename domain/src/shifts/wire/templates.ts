import { z } from 'zod';
import { clearable, id, listOf, requiredText, timeOfDay, type RouteTable } from '../../wire';
import { timesProblem } from '../shift';
import { capacity } from './common';

export const shiftTemplate = z.object({
  id,
  companyId: id,
  name: z.string(),
  startTime: timeOfDay,
  endTime: timeOfDay,
  breakStart: timeOfDay.nullable(),
  breakEnd: timeOfDay.nullable(),
  siteId: id,
  capacity: z.number(),
});
export type ShiftTemplate = z.infer<typeof shiftTemplate>;

const fields = z.object({
  name: requiredText(60),
  startTime: timeOfDay,
  endTime: timeOfDay,
  breakStart: clearable(timeOfDay),
  breakEnd: clearable(timeOfDay),
  siteId: id,
  capacity,
});

export const templateFields = fields.extend({ id: id.optional() }).superRefine((times, context) => {
  const { breakStart = null, breakEnd = null } = times;
  const problem = timesProblem({ ...times, breakStart, breakEnd });
  if (problem) context.addIssue({ code: 'custom', path: [problem[0]], message: problem[1] });
});

export const templateRoutes = {
  'GET /shifts/templates': {
    summary: 'List shift templates by name',
    reply: listOf(shiftTemplate),
  },
  'GET /shifts/templates/:id': { summary: 'One shift template', reply: shiftTemplate },
  'POST /shifts/templates': {
    summary: 'Create a shift template. An end before the start means the next day',
    access: 'administer',
    body: templateFields,
    reply: shiftTemplate,
  },
  'PATCH /shifts/templates/:id': {
    summary: 'Change a template. Slots keep their times, and patterns follow from tomorrow',
    access: 'administer',
    body: fields.partial(),
    reply: shiftTemplate,
  },
  'DELETE /shifts/templates/:id': {
    summary: 'Stop using a template that no pattern holds. Its slots stay',
    access: 'administer',
  },
} satisfies RouteTable;
