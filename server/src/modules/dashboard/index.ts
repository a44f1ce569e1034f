import type { DashboardFilter } from '@allone/domain/dashboard';
import { dayChanges } from '#modules/attendance/index';
import { scheduleChanges } from '#modules/shifts/index';
import type { Feature, Scope } from '#platform/features/index';
import type { Services } from '#platform/services';
import { computeDashboard } from './compute-dashboard';
import { channelOf, startLiveUpdates } from './live-updates';
import { announceDays } from './memory/day-news';
import { createMemories } from './memory/memories';
import { listPeople } from './people';
import { listSignatures } from './signatures';
import { listSlots } from './slots';
import { listTrends } from './trends';
import { openView, type View } from './view';
import { listRequests } from './waiting';

export function dashboardFeature(services: Services): Feature {
  const memories = createMemories(services);
  const live = startLiveUpdates(services, memories);

  function filtered<Query extends DashboardFilter, Reply>(
    read: (view: View, query: Query) => Promise<Reply>,
  ) {
    return async (scope: Scope, { query }: { query: Query }) =>
      read(await openView(memories, scope, query), query);
  }

  return {
    routes: {
      'GET /dashboard': filtered(async (view) => (await computeDashboard(view)).figures),
      'GET /dashboard/trends': filtered(listTrends),
      'GET /dashboard/lists/people': filtered(listPeople),
      'GET /dashboard/lists/signatures': filtered(listSignatures),
      'GET /dashboard/lists/slots': filtered(listSlots),
      'GET /dashboard/lists/requests': filtered(listRequests),
    },
    events: {
      'dashboard:watch': { handle: live.watch },
      'dashboard:unwatch': {
        handle: (_context, filter, sender) => sender.leave(channelOf(filter)),
      },
    },
    provides: [
      dayChanges.provide((change, { userIds, range }) =>
        announceDays(change, { people: userIds, ...range }),
      ),
      scheduleChanges.provide(async (change, changed) => announceDays(change, changed)),
    ],
    stop: live.stop,
  };
}
