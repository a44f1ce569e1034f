import type { RouteTable } from '../wire';

export const taskRoutes = {} satisfies RouteTable;
