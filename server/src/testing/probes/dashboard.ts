import { noInput, type Probes } from './probe';

export const dashboardProbes: Probes = {
  'GET /dashboard': noInput,
  'dashboard:watch': noInput,
  'dashboard:unwatch': noInput,
};
