import type { RouteTable, ServerEventTable } from '../wire';

export const notificationRoutes = {} satisfies RouteTable;

export const notificationServerEvents = {} satisfies ServerEventTable;
