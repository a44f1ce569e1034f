import type { RouteTable } from '../wire';

export const commentRoutes = {} satisfies RouteTable;
