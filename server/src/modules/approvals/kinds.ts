import type { ApprovalRequest } from '@allone/domain/approvals';
import type { CalendarDate, Instant } from '@allone/domain/calendar';
import { extensionPoint, type Reading, type Writing } from '#platform/features/index';

/** How a request reads in the inbox. The contract says what each field is for. */
export interface RequestSummary extends Partial<
  Pick<ApprovalRequest, 'detail' | 'reason' | 'warning' | 'path'>
> {
  title: string;
  from: CalendarDate;
  to?: CalendarDate;
  startsAt?: Instant | null;
  endsAt?: Instant | null;
}

export interface Decision {
  approved: boolean;
  note: string | null;
  /** The company's only HR admin decided their own request. */
  selfApproved: boolean;
}

export interface RequestKind {
  kind: string;
  /** One or two words, such as "Leave". */
  label: string;
  /** A page of the inbox at once, by id. */
  describe(context: Reading, ids: string[]): Promise<Map<string, RequestSummary>>;
  /**
   * The actor may decide it, it was still waiting, and its person is locked. Store the decision,
   * audit it and notify the person; or throw a refusal, and it stays in the inbox.
   */
  decide(change: Writing, id: string, decision: Decision): Promise<unknown>;
}

/** A feature provides its kind here, and calls `openRequest` and `closeRequests`. */
export const requestKinds = extensionPoint<RequestKind>();
