import { DAY } from '@allone/domain/calendar';
import type { Company } from '@allone/domain/company';
import { offsetsBetween } from '@allone/domain/zones';
import type { Scope } from '#platform/features/index';

const YEAR = 366 * DAY;

export function presentCompany({ company, now }: Pick<Scope, 'company' | 'now'>): Company {
  return {
    id: company.id,
    name: company.name,
    code: company.code,
    contractStatus: company.contractStatus,
    timezone: company.timezone,
    zoneOffsets: offsetsBetween(company.zone, now - 5 * YEAR, now + 2 * YEAR),
    browserCheckIn: company.browserCheckIn,
  };
}
