import type { Instant } from '@allone/domain/calendar';
import type { ColumnType, Generated } from 'kysely';
import type { Json } from './columns';

export interface SiteTables {
  sites: {
    id: string;
    name: string;
    lat: number;
    lng: number;
    radiusM: number;
    wifiNames: Json<string[]>;
    accessPoints: ColumnType<string[], string | undefined, string>;
    addressRanges: ColumnType<string[], string | undefined, string>;
    requireNetwork: Generated<boolean>;
    removedAt: Instant | null;
  };
}
