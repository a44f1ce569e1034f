import type { Instant } from '@allone/domain/calendar';
import type { Generated } from 'kysely';

export interface AccountTables {
  credentials: {
    userId: string;
    passwordHash: string;
    /** Set while the password is a temporary one, which must be changed. */
    temporaryUntil: Instant | null;
    /** Set by a reset, so that the person is not taken for somebody who has never signed in. */
    hadOwnPassword: Generated<boolean>;
  };
  sessions: {
    id: string;
    userId: string;
    deviceId: string | null;
    deviceName: string | null;
    inBrowser: boolean;
    /** Counts the refresh tokens that the session has had. */
    generation: number;
    createdAt: Instant;
    renewedAt: Instant;
    reverifyHash: string | null;
    reverifyUntil: Instant | null;
  };
}
