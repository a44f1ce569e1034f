import { accountProbes } from './accounts';
import { attendanceProbes } from './attendance';
import { dashboardProbes } from './dashboard';
import type { Probes } from './probe';
import { siteProbes } from './sites';
import { staffProbes } from './staff';

export const probes: Probes = {
  ...accountProbes,
  ...attendanceProbes,
  ...dashboardProbes,
  ...siteProbes,
  ...staffProbes,
};
