import { accountRoutes } from '../accounts/contract';
import { approvalRoutes } from '../approvals/contract';
import { attendanceRoutes } from '../attendance/contract';
import { auditRoutes } from '../audit/contract';
import { chatClientEvents, chatRoutes, chatServerEvents } from '../chat/contract';
import { commentRoutes } from '../comments/contract';
import { companyRoutes } from '../company/contract';
import {
  dashboardClientEvents,
  dashboardRoutes,
  dashboardServerEvents,
} from '../dashboard/contract';
import { documentRoutes } from '../documents/contract';
import { feedRoutes } from '../feed/contract';
import { homeRoutes } from '../home/contract';
import { libraryRoutes } from '../library/contract';
import { mediaRoutes } from '../media/contract';
import { notificationRoutes, notificationServerEvents } from '../notifications/contract';
import { operationRoutes } from '../operations/contract';
import { shiftRoutes } from '../shifts/contract';
import { siteRoutes } from '../sites/contract';
import { staffRoutes } from '../staff/contract';
import { taskRoutes } from '../tasks/contract';
import { commonServerEvents } from '../wire';

export const routes = {
  ...accountRoutes,
  ...approvalRoutes,
  ...attendanceRoutes,
  ...auditRoutes,
  ...chatRoutes,
  ...commentRoutes,
  ...companyRoutes,
  ...dashboardRoutes,
  ...documentRoutes,
  ...feedRoutes,
  ...homeRoutes,
  ...libraryRoutes,
  ...mediaRoutes,
  ...notificationRoutes,
  ...operationRoutes,
  ...shiftRoutes,
  ...siteRoutes,
  ...staffRoutes,
  ...taskRoutes,
};

export const clientEvents = {
  ...chatClientEvents,
  ...dashboardClientEvents,
};

export const serverEvents = {
  ...commonServerEvents,
  ...chatServerEvents,
  ...dashboardServerEvents,
  ...notificationServerEvents,
};
