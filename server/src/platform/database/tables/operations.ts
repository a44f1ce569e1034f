import type { Instant } from '@allone/domain/calendar';
import type { Generated } from 'kysely';

export interface OperationTables {
  crashReports: {
    id: string;
    userId: string;
    at: Instant;
    appVersion: string;
    platform: string;
    message: string;
    stack: string;
  };
  mediaUpkeep: {
    /** Never less than what is stored. It goes down only when it is counted again. */
    countedBytes: Generated<number>;
    /** The last key of the search for unused media that is under way. */
    checkedUpTo: Generated<string>;
    nextCheckAt: Generated<Instant>;
  };
}
