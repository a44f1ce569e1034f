import type { Zone } from '@allone/domain/calendar';
import { zoneNamed } from '@allone/domain/zones';
import type { Row } from './database';
import type { Database } from './database/database';

type CompanyRow = Omit<Row<'companies'>, 'createdAt'>;

/** What every request knows of its company. */
export interface CompanyFacts extends CompanyRow {
  zone: Zone;
}

export const companyColumns = [
  'companies.id',
  'companies.code',
  'companies.name',
  'companies.timezone',
  'companies.contractStatus',
  'companies.browserCheckIn',
  'companies.accessVersion',
] as const;

export function companyFacts(row: CompanyRow): CompanyFacts {
  const { id, code, name, timezone, contractStatus, browserCheckIn, accessVersion } = row;
  const zone = zoneNamed(timezone);
  return { id, code, name, timezone, zone, contractStatus, browserCheckIn, accessVersion };
}

export type Companies = ReturnType<typeof createCompanies>;

/** Finds companies where there is no signed-in caller: sign-in, timed work and the command line. */
export function createCompanies({ unscoped }: Database) {
  const companies = unscoped.selectFrom('companies').select(companyColumns);
  return {
    async withCode(code: string) {
      const row = await companies.where('code', '=', code.trim().toUpperCase()).executeTakeFirst();
      return row && companyFacts(row);
    },
    async withIds(ids: string[]) {
      return (await companies.where('id', 'in', ids).execute()).map(companyFacts);
    },
    async all() {
      return (await companies.orderBy('code').execute()).map(companyFacts);
    },
  };
}
