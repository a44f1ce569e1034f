import type { AttendanceRequest } from '@allone/domain/attendance';

import { askWhyRejected } from '@/features/approvals';
import { useApiMutation } from '@/platform/query';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/overlay/ask';
import { showFailure } from '@/ui/overlay/show-failure';
import { XStack } from '@/ui/stack';

const options = {
  stale: ['/attendance', '/approvals'],
  onError: showFailure,
};

export function RequestButtons({ request: { id, actions } }: { request: AttendanceRequest }) {
  const params = { id };
  const approve = useApiMutation('POST /approvals/:id/approve', options);
  const reject = useApiMutation('POST /approvals/:id/reject', options);
  const withdraw = useApiMutation('POST /attendance/corrections/:id/withdraw', options);

  async function askToReject() {
    const note = await askWhyRejected();
    if (note !== null) reject.mutate({ params, body: { note } });
  }

  async function askToWithdraw() {
    const title = t('attendance.day.withdrawQuestion');
    if (await confirm({ title, confirmLabel: t('attendance.day.withdraw') }))
      withdraw.mutate({ params });
  }

  return (
    <XStack flexWrap="wrap" gap="$md" paddingTop="$sm" paddingBottom="$xs">
      {actions.includes('decide') && (
        <>
          <Button
            small
            label={t('approvals.approve')}
            busy={approve.isPending}
            onPress={() => approve.mutate({ params })}
          />
          <Button
            small
            variant="quiet"
            label={t('approvals.reject')}
            busy={reject.isPending}
            onPress={askToReject}
          />
        </>
      )}
      {actions.includes('withdraw') && (
        <Button
          small
          variant="quiet"
          label={t('attendance.day.withdraw')}
          busy={withdraw.isPending}
          onPress={askToWithdraw}
        />
      )}
    </XStack>
  );
}
