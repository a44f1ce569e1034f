import type { RouteTable } from '../wire';

export const homeRoutes = {} satisfies RouteTable;
