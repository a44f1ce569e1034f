import type { RouteTable } from '../wire';

export const shiftRoutes = {} satisfies RouteTable;
