import type { RouteTable } from '../wire';

export const mediaRoutes = {} satisfies RouteTable;
