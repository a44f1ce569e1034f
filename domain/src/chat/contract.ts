import type { ClientEventTable, RouteTable, ServerEventTable } from '../wire';

export const chatRoutes = {} satisfies RouteTable;

export const chatClientEvents = {} satisfies ClientEventTable;

export const chatServerEvents = {} satisfies ServerEventTable;
