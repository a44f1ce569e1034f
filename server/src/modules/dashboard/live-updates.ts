import { dateIn, type CalendarDate } from '@allone/domain/calendar';
import type { CompanyFacts } from '#platform/companies';
import type { Scope, Sender } from '#platform/features/index';
import { repeat } from '#platform/jobs/repeat';
import type { Services } from '#platform/services';
import { computeDashboard } from './figures';

export const CHANNEL = 'dashboard';
const PUSH_EVERY_MS = 250;

interface Watched {
  company: CompanyFacts;
  date: CalendarDate;
  changed: boolean;
}

/** Pushes new figures to open dashboards. A burst of changes costs one computation. */
export function startLiveUpdates(services: Services) {
  const { realtime, clock, log } = services;
  const watched = new Map<string, Watched>();

  realtime.onStale((companyId) => {
    const entry = watched.get(companyId);
    if (entry) entry.changed = true;
  });

  async function pushChanges() {
    for (const [companyId, entry] of watched) {
      if (!realtime.isWatched(companyId, CHANNEL)) {
        watched.delete(companyId);
      } else if (entry.changed || entry.date !== dateIn(entry.company.zone, clock.now())) {
        entry.changed = false;
        const figures = await computeDashboard(services.unattended(entry.company));
        entry.date = figures.date;
        realtime.publishToChannel(companyId, CHANNEL, 'dashboard:update', figures);
      }
    }
  }

  return {
    stop: repeat(PUSH_EVERY_MS, log, pushChanges),

    async watch(scope: Scope, sender: Sender) {
      const { company, now } = scope;
      sender.join(CHANNEL);
      if (!watched.has(company.id)) {
        watched.set(company.id, { company, date: dateIn(company.zone, now), changed: false });
      }
      sender.emit('dashboard:update', await computeDashboard(scope));
    },
  };
}
