import type { RouteTable } from '../wire';

export const approvalRoutes = {} satisfies RouteTable;
