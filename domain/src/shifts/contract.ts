import type { RouteTable } from '../wire';
import { coverRoutes } from './wire/cover';
import { leaveRoutes } from './wire/leave';
import { patternRoutes } from './wire/patterns';
import { rosterRoutes } from './wire/roster';
import { slotRoutes } from './wire/slots';
import { templateRoutes } from './wire/templates';

export * from './wire/common';
export * from './wire/cover';
export * from './wire/leave';
export * from './wire/patterns';
export * from './wire/roster';
export * from './wire/slots';
export * from './wire/templates';

export const shiftRoutes = {
  ...templateRoutes,
  ...slotRoutes,
  ...patternRoutes,
  ...rosterRoutes,
  ...coverRoutes,
  ...leaveRoutes,
} satisfies RouteTable;
