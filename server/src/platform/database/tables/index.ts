import type { Selectable } from 'kysely';
import type { AccountTables } from './accounts';
import type { AttendanceTables } from './attendance';
import type { ChatTables } from './chat';
import type { FromScope } from './columns';
import type { CommentTables } from './comments';
import type { DocumentTables } from './documents';
import type { FeedTables } from './feed';
import type { LibraryTables } from './library';
import type { MediaTables } from './media';
import type { NotificationTables } from './notifications';
import type { OperationTables } from './operations';
import type { CompaniesTable, PlatformTables, ServerTables } from './platform';
import type { SearchTables } from './search';
import type { ShiftTables } from './shifts';
import type { SiteTables } from './sites';
import type { StaffTables } from './staff';
import type { TaskTables } from './tasks';

interface TenantTables
  extends
    PlatformTables,
    StaffTables,
    AccountTables,
    SiteTables,
    MediaTables,
    NotificationTables,
    SearchTables,
    ShiftTables,
    AttendanceTables,
    ChatTables,
    CommentTables,
    TaskTables,
    FeedTables,
    DocumentTables,
    LibraryTables,
    OperationTables {}

export type CompanyTables = {
  [Name in keyof TenantTables]: TenantTables[Name] & { companyId: FromScope };
} & { companies: CompaniesTable };

export type Tables = CompanyTables & ServerTables;

export type Row<Name extends keyof CompanyTables> = Selectable<CompanyTables[Name]>;
