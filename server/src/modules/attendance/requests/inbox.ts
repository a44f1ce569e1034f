import { requestKinds, type RequestKind } from '@allone/domain/attendance';
import { timeIn, type Instant } from '@allone/domain/calendar';
import { compact } from 'es-toolkit';
import type { RequestKind as InboxKind, RequestSummary } from '#modules/approvals/index';
import type { SubjectSource } from '#modules/notifications/index';
import type { Reading } from '#platform/features/index';
import { decideRequest } from './decide-request';
import { askerOf, selectRequests, type RequestRow } from './request-queries';

const labels: Record<RequestKind, string> = {
  correction: 'Correction',
  manual_entry: 'Manual entry',
  extra_time: 'Extra time',
};

const pathOf = ({ userId, date }: RequestRow) => `/attendance/day?userId=${userId}&date=${date}`;

function requestsWithIds({ db }: Reading, ids: string[]) {
  return selectRequests(db)
    .innerJoin('users', 'users.id', 'attendanceRequests.userId')
    .select('users.fullName')
    .where('attendanceRequests.id', 'in', ids)
    .execute();
}

function summarise(
  { company }: Reading,
  request: RequestRow & { fullName: string },
): RequestSummary {
  const { minutes, checkInAt, checkOutAt } = request;
  const time = (at: Instant) => timeIn(company.zone, at);
  const end = (name: string, asked: Instant | null, previous: Instant | null) =>
    asked !== null && `${name} ${time(asked)}${previous === null ? '' : `, not ${time(previous)}`}`;
  const what = compact([
    minutes !== null && `${durationOf(minutes)} outside the shift`,
    end('In at', checkInAt, request.previousInAt),
    end('Out at', checkOutAt, request.previousOutAt),
  ]);

  return {
    title: what.join(' · '),
    from: request.date,
    detail: askerOf(request) === request.userId ? null : `Entered for ${request.fullName}`,
    reason: request.reason,
    warning: request.unverified ? 'Unverified: this attempt never reached the server' : null,
    path: pathOf(request),
  };
}

function durationOf(total: number) {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return compact([hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`]).join(' ');
}

export const inboxKinds = requestKinds.map((kind): InboxKind => ({
  kind,
  label: labels[kind],
  async describe(context, ids) {
    const requests = await requestsWithIds(context, ids);
    return new Map(requests.map((request) => [request.id, summarise(context, request)]));
  },
  decide: decideRequest,
}));

export const decisionSubjects: SubjectSource = {
  kinds: requestKinds.flatMap(
    (kind) => [`attendance.${kind}_approved`, `attendance.${kind}_rejected`] as const,
  ),
  async describe(context, ids) {
    const requests = await requestsWithIds(context, ids);
    return new Map(
      requests.map((request) => {
        const title = request.userId === context.actor.id ? labels[request.kind] : request.fullName;
        return [request.id, { title, date: request.date, path: pathOf(request) }];
      }),
    );
  },
};
