import type { Probe, Probes } from './probe';
import { pendingPlace } from './shifts';

const withWaiting: Probe = (company) => pendingPlace(company).then(() => ({}));
const withRequest: Probe = async (company) => ({ params: (await pendingPlace(company)).params });

export const approvalProbes: Probes = {
  'GET /approvals': withWaiting,
  'GET /approvals/counts': withWaiting,
  'POST /approvals/:id/approve': withRequest,
  'POST /approvals/:id/reject': withRequest,
  'POST /approvals/decide': async (company) => ({
    body: { ids: [(await pendingPlace(company)).params.id], approved: true },
    ignoresUnknownIds: true,
  }),
};
