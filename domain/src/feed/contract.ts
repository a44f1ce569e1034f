import type { RouteTable } from '../wire';

export const feedRoutes = {} satisfies RouteTable;
