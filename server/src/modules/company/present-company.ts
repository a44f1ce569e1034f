import { DAY, toIsoDate, type Instant, type ZoneOffset } from '@allone/domain/calendar';
import type { Company } from '@allone/domain/company';
import { offsetsBetween } from '@allone/domain/zones';
import type { Scope } from '#platform/features/index';
import { keepRecent } from '#platform/keep-recent';

const YEAR = 366 * DAY;

/** Finding them means looking at every day of seven years. */
const keptOffsets = keepRecent<ZoneOffset[]>(500);

function offsetsAround({ timezone, zone }: Scope['company'], now: Instant) {
  return keptOffsets(`${timezone} ${toIsoDate(now)}`, () =>
    offsetsBetween(zone, now - 5 * YEAR, now + 2 * YEAR),
  );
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
