import type { Instant } from '@allone/domain/calendar';

export interface AccountTables {
  credentials: {
    userId: string;
    passwordHash: string;
    /** Set while the password is a temporary one, which must be changed. */
    temporaryUntil: Instant | null;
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
