import type {
  ExceptionFlag,
  Figures,
  PunchMethod,
  RecordFlag,
  RecordMethod,
  RefusalReason,
  RequestKind,
  RequestStatus,
  ShiftCopy,
} from '@allone/domain/attendance';
import type { CalendarDate, Instant } from '@allone/domain/calendar';
import type { Generated } from 'kysely';
import type { Json } from './columns';

/** What was known of a person's whereabouts at one punch. What was unknown is left out. */
export interface PunchEvidence {
  at: Instant;
  siteId?: string;
  method?: PunchMethod;
  lat?: number;
  lng?: number;
  accuracyM?: number;
  distanceM?: number;
  wifiName?: string;
  bssid?: string;
  address?: string;
  deviceId?: string;
  /** Somebody else who punched from this device. */
  sharedWithId?: string;
  flags: RecordFlag[];
}

export interface RecordReview {
  flags: ExceptionFlag[];
  by: string;
  at: Instant;
  note: string | null;
}

/** One row of a timesheet. Figures that are zero are left out. */
export interface StoredLine {
  date: CalendarDate;
  /** For an adjustment, the locked date that it corrects. */
  adjusts?: CalendarDate;
  firstInAt?: Instant;
  lastOutAt?: Instant;
  figures: Partial<Figures>;
}

export interface AttendanceTables {
  attendanceRecords: {
    id: string;
    userId: string;
    date: CalendarDate;
    /** The times that count. The punches keep their own, in `checkIn` and `checkOut`. */
    checkInAt: Instant;
    checkOutAt: Instant | null;
    /** From this instant on, the record can no longer be checked out of. */
    closesAt: Instant;
    isOpen: boolean;
    /** Whether it had exceptions when it was last saved, so that an index can list them. */
    needsReview: boolean;
    siteId: string | null;
    method: RecordMethod;
    shifts: Json<ShiftCopy[]>;
    flags: Json<RecordFlag[]>;
    review: Json<RecordReview | null>;
    checkIn: Json<PunchEvidence | null>;
    checkOut: Json<PunchEvidence | null>;
  };
  refusedPunches: {
    id: string;
    userId: string;
    at: Instant;
    direction: 'in' | 'out';
    reason: RefusalReason;
    evidence: Json<PunchEvidence>;
  };
  /** Puts a day's attempts with a mock location on HR's list, until they are reviewed. */
  mockAlerts: {
    id: string;
    userId: string;
    date: CalendarDate;
    /** Of the first attempt. */
    at: Instant;
    review: Json<Omit<RecordReview, 'flags'> | null>;
  };
  punchDevices: {
    deviceId: string;
    userId: string;
    lastUsedOn: CalendarDate;
  };
  attendanceRequests: {
    id: string;
    userId: string;
    date: CalendarDate;
    kind: RequestKind;
    status: RequestStatus;
    recordId: string | null;
    checkInAt: Instant | null;
    checkOutAt: Instant | null;
    previousInAt: Instant | null;
    previousOutAt: Instant | null;
    minutes: number | null;
    reason: string | null;
    unverified: Generated<boolean>;
    requestedBy: string | null;
    createdAt: Instant;
    decidedBy: string | null;
    decidedAt: Instant | null;
    note: string | null;
  };
  timesheetPeriods: {
    id: string;
    fromDate: CalendarDate;
    toDate: CalendarDate;
    /** False until everyone's lines are stored, which takes many short transactions. */
    isStored: boolean;
    lockedBy: string;
    lockedAt: Instant;
    reopenedBy: string | null;
    reopenedAt: Instant | null;
    reopenReason: string | null;
  };
  timesheetLines: {
    periodId: string;
    userId: string;
    /** As it was at the lock. */
    departmentId: string;
    department: string;
    lines: Json<StoredLine[]>;
  };
  timesheetAdjustments: {
    userId: string;
    /** The first date after `date` that was not locked. */
    bookedOn: CalendarDate;
    date: CalendarDate;
    figures: Json<Figures>;
  };
}
