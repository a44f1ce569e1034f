import { accountsFeature } from '#modules/accounts/index';
import { approvalsFeature } from '#modules/approvals/index';
import { attendanceFeature } from '#modules/attendance/index';
import { auditFeature } from '#modules/audit/index';
import { chatFeature } from '#modules/chat/index';
import { commentsFeature } from '#modules/comments/index';
import { companyFeature } from '#modules/company/index';
import { dashboardFeature } from '#modules/dashboard/index';
import { documentsFeature } from '#modules/documents/index';
import { feedFeature } from '#modules/feed/index';
import { homeFeature } from '#modules/home/index';
import { libraryFeature } from '#modules/library/index';
import { mediaFeature } from '#modules/media/index';
import { notificationsFeature } from '#modules/notifications/index';
import { operationsFeature } from '#modules/operations/index';
import { shiftsFeature } from '#modules/shifts/index';
import { sitesFeature } from '#modules/sites/index';
import { staffFeature } from '#modules/staff/index';
import { tasksFeature } from '#modules/tasks/index';
import type { Feature } from '#platform/features/index';
import type { Services } from '#platform/services';

export function createFeatures(services: Services): Feature[] {
  return [
    accountsFeature,
    companyFeature,
    staffFeature,
    auditFeature,
    mediaFeature,
    notificationsFeature(),
    approvalsFeature,
    sitesFeature,
    shiftsFeature,
    attendanceFeature,
    chatFeature(services),
    commentsFeature,
    tasksFeature,
    feedFeature,
    documentsFeature,
    libraryFeature(),
    homeFeature,
    dashboardFeature(services),
    operationsFeature,
  ];
}
