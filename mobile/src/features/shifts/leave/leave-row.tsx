import type { LeaveRequest } from '@allone/domain/shifts';

import { PersonRow } from '@/features/staff';
import { formatRange } from '@/platform/time';
import { t } from '@/text';
import { dotted } from '@/text/dotted';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/overlay/ask';
import { Row } from '@/ui/row';
import { XStack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { StatusTag } from '../parts/status-tag';
import { useShiftWrite } from '../parts/use-shift-write';

/** In one's own list the dates lead, and in a team's the person. */
export function LeaveRow({ leave, isOwn }: { leave: LeaveRequest; isOwn?: boolean }) {
  const { id, type, part, reason, decidedBy, decisionNote } = leave;
  const withdraw = useShiftWrite('POST /shifts/leave/:id/withdraw', t('shifts.leave.withdrawn'));

  async function askToWithdraw() {
    const confirmed = await confirm({
      title: t('shifts.leave.withdrawQuestion'),
      message: leave.status === 'approved' ? t('shifts.leave.withdrawHelp') : undefined,
      confirmLabel: t('shifts.leave.withdraw'),
      danger: true,
    });
    if (confirmed) withdraw.mutate({ params: { id } });
  }

  const decider = leave.selfApproved ? t('shifts.leave.selfApproved') : decidedBy?.fullName;
  const parts = {
    subtitle: dotted(
      t(type ? `shifts.leave.types.${type}` : 'shifts.onLeave.whole'),
      !isOwn && formatRange(leave, 'short'),
      part !== 'whole' && t(`shifts.leave.parts.${part}`),
      t('shifts.leave.days', { count: leave.days }),
      reason,
    ),
    control: leave.canWithdraw && (
      <Button
        small
        variant="quiet"
        label={t('shifts.leave.withdraw')}
        busy={withdraw.isPending}
        onPress={askToWithdraw}
      />
    ),
    children: (
      <XStack flexWrap="wrap" alignItems="center" columnGap="$sm" paddingTop={2}>
        <StatusTag status={leave.status} />
        <Text variant="detail" tone="secondary" flexShrink={1}>
          {leave.status !== 'withdrawn' && dotted(decider, decisionNote)}
        </Text>
      </XStack>
    ),
  };
  return isOwn ? (
    <Row title={formatRange(leave)} {...parts} />
  ) : (
    <PersonRow person={leave.person} {...parts} />
  );
}
