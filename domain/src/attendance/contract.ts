import type { RouteTable } from '../wire';
import { correctionRoutes } from './wire/corrections';
import { historyRoutes } from './wire/history';
import { punchRoutes } from './wire/punches';
import { timesheetRoutes } from './wire/timesheet';

export * from './wire/corrections';
export * from './wire/days';
export * from './wire/history';
export * from './wire/punches';
export * from './wire/timesheet';

export const attendanceRoutes = {
  ...punchRoutes,
  ...historyRoutes,
  ...correctionRoutes,
  ...timesheetRoutes,
} satisfies RouteTable;
