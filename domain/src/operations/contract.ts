import type { RouteTable } from '../wire';

export const operationRoutes = {} satisfies RouteTable;
