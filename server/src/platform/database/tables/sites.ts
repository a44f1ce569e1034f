import type { Instant } from '@allone/domain/calendar';
import type { Json } from './columns';

export interface SiteTables {
  sites: {
    id: string;
    name: string;
    lat: number;
    lng: number;
    radiusM: number;
    wifiNames: Json<string[]>;
    removedAt: Instant | null;
  };
}
