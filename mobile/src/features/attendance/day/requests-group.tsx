import type { AttendanceRequest } from '@allone/domain/attendance';
import { compact } from 'es-toolkit';

import { nameOf } from '@/features/staff';
import { formatDuration, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { dotted } from '@/text/dotted';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';

import { flagMark, Marks } from '../marks';
import { RequestButtons } from './request-buttons';

const tones = {
  pending: 'warning',
  approved: 'brand',
  rejected: 'danger',
  withdrawn: 'neutral',
} as const;

export function RequestsGroup({ requests }: { requests: AttendanceRequest[] }) {
  if (requests.length === 0) return null;
  return (
    <Group title={t('attendance.day.requests')}>
      {requests.map((request) => (
        <RequestRow key={request.id} request={request} />
      ))}
    </Group>
  );
}

function RequestRow({ request }: { request: AttendanceRequest }) {
  const { time, dateTime } = useCompanyTime();
  const { kind, status, minutes, reason, requestedBy, decidedBy, decidedAt, note } = request;

  const change = (direction: 'in' | 'out', to: string | null, from: string | null) =>
    to &&
    (from
      ? t(`attendance.${direction}.changed`, { from: time(from), to: time(to) })
      : t(`attendance.${direction}.added`, { time: time(to) }));
  const what = compact([
    minutes && formatDuration(minutes),
    change('in', request.checkInAt, request.previousInAt),
    change('out', request.checkOutAt, request.previousOutAt),
  ]);
  const verdict = request.selfApproved
    ? 'selfApproved'
    : status === 'approved'
      ? status
      : 'rejected';
  const history = compact([
    requestedBy &&
      reason &&
      t('attendance.day.askedBy', {
        name: nameOf(requestedBy),
        time: dateTime(request.createdAt, 'short'),
        reason,
      }),
    decidedBy &&
      decidedAt &&
      t(`attendance.day.decided.${verdict}`, {
        name: nameOf(decidedBy),
        time: dateTime(decidedAt, 'short'),
      }) + (note ? `: ${note}` : ''),
  ]);

  return (
    <Row
      title={t(`attendance.kinds.${kind}`)}
      trailing={<Tag tone={tones[status]} label={t(`attendance.statuses.${status}`)} />}
    >
      <Text variant="detail">{dotted(...what)}</Text>
      {history.map((line) => (
        <Text key={line} variant="detail" tone="secondary">
          {line}
        </Text>
      ))}
      <Marks marks={request.unverified ? [flagMark('unverified')] : []} />
      {request.actions.length > 0 && <RequestButtons request={request} />}
    </Row>
  );
}
