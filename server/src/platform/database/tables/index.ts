import type { Selectable } from 'kysely';
import type { AccountTables } from './accounts';
import type { AttendanceTables } from './attendance';
import type { FromScope } from './columns';
import type { CompaniesTable, PlatformTables, ServerTables } from './platform';
import type { SiteTables } from './sites';
import type { StaffTables } from './staff';

interface TenantTables
  extends PlatformTables, StaffTables, AccountTables, SiteTables, AttendanceTables {}

export type CompanyTables = {
  [Name in keyof TenantTables]: TenantTables[Name] & { companyId: FromScope };
} & { companies: CompaniesTable };

export type Tables = CompanyTables & ServerTables;

export type Row<Name extends keyof CompanyTables> = Selectable<CompanyTables[Name]>;
