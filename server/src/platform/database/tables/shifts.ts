import type { CalendarDate, Instant } from '@allone/domain/calendar';
import type {
  LeavePart,
  LeaveStatus,
  LeaveType,
  RegistrationStatus,
  Shift,
  ShiftPlan,
  ShiftTimes,
} from '@allone/domain/shifts';
import type { Generated } from 'kysely';
import type { Json } from './columns';

export interface ShiftTables {
  /** The inbox: a row lasts until its request is decided or withdrawn. */
  approvalRequests: {
    /** The id of the record that is asked for. */
    id: string;
    kind: string;
    userId: string;
    /** A user's id, or `hr` for any HR admin. */
    approver: string;
    createdAt: Instant;
  };
  shiftTemplates: ShiftTimes & {
    id: string;
    name: string;
    siteId: string;
    capacity: number;
    removedAt: Instant | null;
  };
  shiftSlots: Omit<Shift, 'source' | 'slotId'> & {
    id: string;
    capacity: number;
    approvedCount: Generated<number>;
    removedAt: Instant | null;
  };
  shiftRegistrations: {
    id: string;
    slotId: string;
    userId: string;
    /** The slot's, so that one index finds a person's shifts. */
    date: CalendarDate;
    status: RegistrationStatus;
    decidedBy: string | null;
    reason: string | null;
    selfApproved: Generated<boolean>;
    createdAt: Instant;
  };
  shiftCovers: {
    id: string;
    slotId: string;
    /** The place that is offered. Null where a manager asks to fill a gap. */
    registrationId: string | null;
    askedBy: string;
    /** Zero once it is taken or withdrawn. */
    placesWanted: number;
    createdAt: Instant;
  };
  coverInvitations: { coverId: string; userId: string; startsAt: Instant };
  shiftPatterns: {
    id: string;
    name: string;
    startsOn: CalendarDate;
    crews: number;
    removedAt: Instant | null;
  };
  patternVersions: { patternId: string; fromDate: CalendarDate; days: Json<(ShiftPlan | null)[]> };
  /** A person's rows never overlap. */
  patternAssignments: {
    userId: string;
    fromDate: CalendarDate;
    toDate: CalendarDate;
    patternId: string;
    crew: number;
  };
  /** What somebody who joins the department gets. Schedules are read from the assignments alone. */
  departmentPatterns: {
    departmentId: string;
    fromDate: CalendarDate;
    patternId: string | null;
    crew: number | null;
  };
  patternExceptions: {
    id: string;
    userId: string;
    date: CalendarDate;
    /** Taken off their own shift, or put on somebody else's. Either is dropped when it is undone. */
    kind: 'skipped' | 'added' | 'dropped';
    shift: Json<Shift>;
    reason: string;
  };
  leaveRequests: {
    id: string;
    userId: string;
    type: LeaveType;
    fromDate: CalendarDate;
    toDate: CalendarDate;
    part: LeavePart;
    reason: string | null;
    status: LeaveStatus;
    /** The shifts on its dates when it was asked for, and again when it was approved. */
    shifts: Json<Shift[]>;
    decidedBy: string | null;
    decisionNote: string | null;
    selfApproved: Generated<boolean>;
    createdAt: Instant;
  };
  holidays: { id: string; date: CalendarDate; name: string };
}
