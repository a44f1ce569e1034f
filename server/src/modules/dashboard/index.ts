import type { Feature } from '#platform/features/index';
import type { Services } from '#platform/services';
import { computeDashboard } from './figures';
import { CHANNEL, startLiveUpdates } from './live-updates';

export function dashboardFeature(services: Services): Feature {
  const live = startLiveUpdates(services);
  return {
    routes: { 'GET /dashboard': computeDashboard },
    events: {
      'dashboard:watch': { handle: (context, _payload, sender) => live.watch(context, sender) },
      'dashboard:unwatch': { handle: (_context, _payload, sender) => sender.leave(CHANNEL) },
    },
    stop: live.stop,
  };
}
