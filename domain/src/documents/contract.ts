import type { RouteTable } from '../wire';

export const documentRoutes = {} satisfies RouteTable;
