import type { Instant } from '@allone/domain/calendar';
import type { DashboardFilter } from '@allone/domain/dashboard';
import type { CompanyFacts } from '#platform/companies';
import { Refusal } from '#platform/errors';
import type { Scope, Sender } from '#platform/features/index';
import { repeat } from '#platform/jobs/repeat';
import type { Services } from '#platform/services';
import { computeDashboard } from './compute-dashboard';
import type { Memories, Memory } from './memory/memories';
import { keyOf, openView } from './view';

const PUSH_EVERY_MS = 400;

/** A filter that one or more sockets of a company are watching. */
interface Watch {
  company: CompanyFacts;
  filter: DashboardFilter;
  pushed?: { until: Instant; memory: Memory; changes: number };
}

export const channelOf = (filter: DashboardFilter) => `dashboard ${keyOf(filter)}`;

/** Pushes figures to open dashboards. A burst of changes costs one computation for each filter. */
export function startLiveUpdates(services: Services, memories: Memories) {
  const { realtime, clock, log } = services;
  const watches = new Map<string, Watch>();

  function isCurrent({ company, pushed }: Watch) {
    const memory = memories.of(company);
    return (
      pushed?.memory === memory && pushed.changes === memory.changes && clock.now() < pushed.until
    );
  }

  async function push(watch: Watch) {
    const { company, filter } = watch;
    const channel = channelOf(filter);
    const memory = memories.of(company);
    const { changes } = memory;
    const view = await openView(memories, services.unattended(company), filter);
    const { figures, until } = await computeDashboard(view);
    watch.pushed = { until, memory, changes };

    realtime.publishToChannel(company.id, channel, 'dashboard:update', figures);
    const paths = ['/dashboard/lists', '/dashboard/trends'];
    realtime.publishToChannel(company.id, channel, 'stale', { paths });
  }

  /** The filter's site or department is gone. Fetching again tells the watchers so. */
  function endWatch(key: string, { company, filter }: Watch) {
    watches.delete(key);
    realtime.publishToChannel(company.id, channelOf(filter), 'stale', { paths: ['/dashboard'] });
  }

  async function pushChanges() {
    for (const [key, watch] of watches) {
      if (!realtime.isWatched(watch.company.id, channelOf(watch.filter))) watches.delete(key);
      else if (!isCurrent(watch)) {
        await push(watch).catch((error: unknown) => {
          if (error instanceof Refusal) endWatch(key, watch);
          else log.error({ err: error }, 'pushing a dashboard failed');
        });
      }
    }
    memories.forgetUnused();
  }

  return {
    stop: repeat(PUSH_EVERY_MS, log, pushChanges),

    async watch(scope: Scope, filter: DashboardFilter, sender: Sender) {
      const { company } = scope;
      const { figures } = await computeDashboard(await openView(memories, scope, filter));
      sender.emit('dashboard:update', figures);
      sender.join(channelOf(filter));

      // It starts afresh, so the next push covers whatever changed during the computation above.
      watches.set(`${company.id} ${keyOf(filter)}`, { company, filter });
    },
  };
}
