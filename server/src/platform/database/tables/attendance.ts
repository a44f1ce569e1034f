import type { PunchMethod, RecordFlag } from '@allone/domain/attendance';
import type { CalendarDate, Instant } from '@allone/domain/calendar';
import type { Json } from './columns';

/** What was known of a person's whereabouts at one punch. */
export interface PunchEvidence {
  siteId: string;
  method: PunchMethod;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  distanceM: number | null;
  wifiName: string | null;
  deviceId: string | null;
  flags: RecordFlag[];
}

export interface AttendanceTables {
  attendanceRecords: {
    id: string;
    userId: string;
    date: CalendarDate;
    checkInAt: Instant;
    checkOutAt: Instant | null;
    /** From this instant on, the record can no longer be checked out of. */
    closesAt: Instant;
    isOpen: boolean;
    siteId: string;
    checkIn: Json<PunchEvidence>;
    checkOut: Json<PunchEvidence | null>;
  };
}
