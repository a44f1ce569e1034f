import type { RouteTable } from '../wire';

export const libraryRoutes = {} satisfies RouteTable;
