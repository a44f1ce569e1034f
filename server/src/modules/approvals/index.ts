import { notificationSubjects } from '#modules/notifications/index';
import { staffChanges } from '#modules/staff/index';
import { write, type Feature } from '#platform/features/index';
import { decideRequest, decideRequests } from './decide';
import { countByKind, listRequests } from './inbox';
import { requestSubjects, rerouteRequests } from './requests';

export { decideRequest, requireDecider } from './decide';
export { countWaiting } from './inbox';
export { requestKinds, type Decision, type RequestKind, type RequestSummary } from './kinds';
export { ANY_ADMIN, closeRequests, openRequest } from './requests';

export const approvalsFeature: Feature = {
  routes: {
    'GET /approvals': listRequests,
    'GET /approvals/counts': (context, { query }) => countByKind(context, query.reach),
    'POST /approvals/:id/approve': write((change, { params }) =>
      decideRequest(change, params.id, true),
    ),
    'POST /approvals/:id/reject': write((change, { params, body }) =>
      decideRequest(change, params.id, false, body?.note),
    ),
    'POST /approvals/decide': decideRequests,
  },
  provides: [staffChanges.provide(rerouteRequests), notificationSubjects.provide(requestSubjects)],
};
