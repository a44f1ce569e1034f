import { z } from 'zod';
import {
  date,
  instant,
  type ClientEventTable,
  type RouteTable,
  type ServerEventTable,
} from '../wire';

export const dashboard = z.object({
  date,
  asOf: instant,
  attendance: z.object({ headcount: z.int(), present: z.int(), late: z.int() }),
});
export type Dashboard = z.infer<typeof dashboard>;

export const dashboardRoutes = {
  'GET /dashboard': {
    summary: "Today's figures for the whole company",
    access: 'overseeCompany',
    reply: dashboard,
  },
} satisfies RouteTable;

export const dashboardClientEvents = {
  'dashboard:watch': {
    summary: 'Receive `dashboard:update` now, and whenever a figure changes',
    access: 'overseeCompany',
    payload: z.object({}),
  },
  'dashboard:unwatch': { summary: 'Stop receiving `dashboard:update`', payload: z.object({}) },
} satisfies ClientEventTable;

export const dashboardServerEvents = {
  'dashboard:update': { summary: 'The current figures', payload: dashboard },
} satisfies ServerEventTable;
