import { accountRoutes } from '../accounts/contract';
import { attendanceRoutes } from '../attendance/contract';
import { companyRoutes } from '../company/contract';
import {
  dashboardClientEvents,
  dashboardRoutes,
  dashboardServerEvents,
} from '../dashboard/contract';
import { siteRoutes } from '../sites/contract';
import { staffRoutes } from '../staff/contract';
import { commonServerEvents } from '../wire';

export const routes = {
  ...accountRoutes,
  ...attendanceRoutes,
  ...companyRoutes,
  ...dashboardRoutes,
  ...siteRoutes,
  ...staffRoutes,
};

export const clientEvents = {
  ...dashboardClientEvents,
};

export const serverEvents = {
  ...commonServerEvents,
  ...dashboardServerEvents,
};
