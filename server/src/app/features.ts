import { accountsFeature } from '#modules/accounts/index';
import { attendanceFeature } from '#modules/attendance/index';
import { companyFeature } from '#modules/company/index';
import { dashboardFeature } from '#modules/dashboard/index';
import { sitesFeature } from '#modules/sites/index';
import { staffFeature } from '#modules/staff/index';
import type { Feature } from '#platform/features/index';
import type { Services } from '#platform/services';

export function createFeatures(services: Services): Feature[] {
  return [
    accountsFeature,
    companyFeature,
    staffFeature,
    sitesFeature,
    attendanceFeature,
    dashboardFeature(services),
  ];
}
