import type { CalendarDate, Instant } from '@allone/domain/calendar';
import type { Row } from '#platform/database/index';
import { extensionPoint, type Change, type Scope, type Writing } from '#platform/features/index';

export type StaffRecord = Omit<Row<'users'>, 'companyId' | 'indexedText'>;

export interface StaffChange {
  /** Null for somebody new. */
  before: StaffRecord | null;
  after: StaffRecord;
}

/**
 * Runs in the transaction, once the people are saved. An import brings up to 20,000 at once and
 * other writes wait meanwhile, so pick out the changes that matter and handle them in bulk.
 */
export const staffChanges =
  extensionPoint<(change: Change, changes: StaffChange[]) => Promise<void>>();

export interface DepartmentChange {
  id: string;
  /** The new name, or null for a department that is about to be removed. */
  name: string | null;
}

/** Runs in the transaction. Before a removal, drop what refers to the department, or refuse. */
export const departmentChanges =
  extensionPoint<(change: Change, department: DepartmentChange) => Promise<void>>();

interface Holdings {
  /**
   * The feature's name. The app words the part from its catalogue: `<kind>.handOver.title`, such as
   * "Open tasks", and `<kind>.handOver.help`, which says what handing over does.
   */
  kind: string;
  heldBy(scope: Scope, leaver: StaffRecord): Promise<{ id: string; title: string }[]>;
}

/** What a leaver holds either moves to a successor, who is active, or is given up. */
export type HandOverPart = Holdings &
  (
    | { move(change: Writing, leaver: StaffRecord, successor: StaffRecord): Promise<void> }
    | { release(change: Writing, leaver: StaffRecord): Promise<void> }
  );

export const handOver = extensionPoint<HandOverPart>();

/** When the last of a person's shifts that start on their last day ends, or null with none. */
export const lastShiftEnd =
  extensionPoint<
    (scope: Scope, userId: string, lastDay: CalendarDate) => Promise<Instant | null>
  >();
