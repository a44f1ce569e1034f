import type { CalendarDate, Instant } from '@allone/domain/calendar';
import type { Role } from '@allone/domain/permissions';
import type { Generated } from 'kysely';

export interface StaffTables {
  departments: {
    id: string;
    name: string;
    /** The name in lower case, which is unique. */
    nameKey: string;
  };
  users: {
    id: string;
    fullName: string;
    /** The name without case or accents. */
    sortName: string;
    employeeCode: string;
    /** The code in lower case, which is unique. */
    codeKey: string;
    email: string | null;
    phone: string | null;
    avatarKey: string | null;
    jobTitle: string | null;
    role: Role;
    departmentId: string;
    managerId: string | null;
    status: 'active' | 'disabled';
    startDate: CalendarDate | null;
    lastDay: CalendarDate | null;
    attendanceExempt: Generated<boolean>;
    createdAt: Instant;
    /** Set while the word index lags behind this row: the text that it still holds. */
    indexedText: string | null;
  };
  /** What held for a person until the day before `changedOn`. */
  earlierTerms: {
    userId: string;
    changedOn: CalendarDate;
    attendanceExempt: boolean;
    departmentId: string;
    /** Its name then, since it may be removed. */
    department: string;
  };
  /** The dates of somebody who left and was re-enabled. */
  earlierEmployments: { userId: string; startDate: CalendarDate | null; lastDay: CalendarDate };
  /** Counts the changes to a company's people and departments. */
  staffVersions: { version: number };
}
