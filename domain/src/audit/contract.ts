import type { RouteTable } from '../wire';

export const auditRoutes = {} satisfies RouteTable;
