import { z } from 'zod';
import { attendanceStatus } from '../attendance/contract';
import { shiftsToday } from '../shifts/contract';
import { taskCounts } from '../tasks/contract';
import type { RouteTable } from '../wire';

/** Which of a new company's first steps are done. */
const setUp = z.object({
  site: z.boolean(),
  people: z.boolean(),
  hours: z.boolean(),
  checkIn: z.boolean(),
});
export type SetUp = z.infer<typeof setUp>;

export const home = z.object({
  attendance: attendanceStatus,
  shifts: shiftsToday,
  tasks: taskCounts,
  unreadMessages: z.int(),
  documentsToSign: z.int(),
  requestsToDecide: z.int(),
  /** For an HR admin, until every step is done. */
  setUp: setUp.nullable(),
});
export type Home = z.infer<typeof home>;

export const homeRoutes = {
  'GET /home': { summary: "The caller's day, and what waits for them", reply: home },
} satisfies RouteTable;
