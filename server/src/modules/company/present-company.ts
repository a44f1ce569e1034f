import { DAY, toIsoDate, type Instant, type ZoneOffset } from '@allone/domain/calendar';
import type { Company } from '@allone/domain/company';
import { offsetsBetween } from '@allone/domain/zones';
import { LRUCache } from 'lru-cache';
import type { Scope } from '#platform/features/index';

const YEAR = 366 * DAY;

/** Finding them means looking at every day of seven years. */
const offsets = new LRUCache<string, ZoneOffset[], () => ZoneOffset[]>({
  max: 500,
  memoMethod: (_key, _stale, { context: find }) => find(),
});

function offsetsAround({ timezone, zone }: Scope['company'], now: Instant) {
  const context = () => offsetsBetween(zone, now - 5 * YEAR, now + 2 * YEAR);
  return offsets.memo(`${timezone} ${toIsoDate(now)}`, { context });
}

export function presentCompany({ company, now }: Pick<Scope, 'company' | 'now'>): Company {
  return {
    id: company.id,
    name: company.name,
    code: company.code,
    contractStatus: company.contractStatus,
    timezone: company.timezone,
    zoneOffsets: offsetsAround(company, now),
    browserCheckIn: company.browserCheckIn,
  };
}
