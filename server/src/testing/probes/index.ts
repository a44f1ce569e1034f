import { accountProbes } from './accounts';
import { approvalProbes } from './approvals';
import { attendanceProbes } from './attendance';
import { auditProbes } from './audit';
import { chatProbes } from './chat';
import { commentProbes } from './comments';
import { dashboardProbes } from './dashboard';
import { documentProbes } from './documents';
import { feedProbes } from './feed';
import { homeProbes } from './home';
import { leaveProbes } from './leave';
import { libraryProbes } from './library';
import { mediaProbes } from './media';
import { notificationProbes } from './notifications';
import { operationProbes } from './operations';
import { shiftProbes } from './shifts';
import { siteProbes } from './sites';
import { staffProbes } from './staff';
import { taskProbes } from './tasks';
import type { Probes } from './probe';

export const probes: Probes = {
  ...accountProbes,
  ...approvalProbes,
  ...attendanceProbes,
  ...auditProbes,
  ...chatProbes,
  ...commentProbes,
  ...dashboardProbes,
  ...documentProbes,
  ...feedProbes,
  ...homeProbes,
  ...leaveProbes,
  ...libraryProbes,
  ...mediaProbes,
  ...notificationProbes,
  ...operationProbes,
  ...shiftProbes,
  ...siteProbes,
  ...staffProbes,
  ...taskProbes,
};
