import type { Instant } from '@allone/domain/calendar';
import type { Generated } from 'kysely';
import type { FromScope, Json } from './columns';

/** Tables that belong to no company. */
export interface ServerTables {
  migrations: { name: string };
  settings: { name: string; value: string };
  throttles: { name: string; attempts: number; resetsAt: Instant };
}

export interface CompaniesTable {
  id: FromScope;
  code: string;
  name: string;
  timezone: string;
  contractStatus: 'active' | 'suspended';
  browserCheckIn: Generated<boolean>;
  /** Goes up whenever somebody may have lost access, so that each process rechecks its sockets. */
  accessVersion: Generated<number>;
  createdAt: Instant;
}

export interface PlatformTables {
  savedReplies: {
    userId: string;
    request: string;
    idempotencyKey: string;
    reply: string | null;
    createdAt: Instant;
  };
  auditEntries: {
    id: string;
    at: Instant;
    /** Null for the operator and for timed work. */
    actorId: string | null;
    action: string;
    subjectId: string;
    subjectName: string;
    before: Json<Record<string, unknown> | null>;
    after: Json<Record<string, unknown> | null>;
  };
}
