import type { LeaveStatus, RegistrationStatus } from '@allone/domain/shifts';

import { t } from '@/text';
import { Tag } from '@/ui/tag';

const tones = {
  pending: 'warning',
  approved: 'brand',
  rejected: 'danger',
  cancelled: 'neutral',
  withdrawn: 'neutral',
} as const;

export function StatusTag({ status }: { status: RegistrationStatus | LeaveStatus }) {
  return <Tag label={t(`shifts.status.${status}`)} tone={tones[status]} />;
}
