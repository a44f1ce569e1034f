import { askWhyRejected } from '@/features/approvals';
import { t } from '@/text';
import { Button } from '@/ui/button';

import { useShiftWrite } from './use-shift-write';

/** For a pending registration, where a manager meets it outside the inbox. */
export function DecideButtons({ registrationId }: { registrationId: string }) {
  const approve = useShiftWrite(
    'POST /shifts/registrations/:id/approve',
    t('shifts.status.approved'),
  );
  const reject = useShiftWrite(
    'POST /shifts/registrations/:id/reject',
    t('shifts.status.rejected'),
  );
  const params = { id: registrationId };

  async function askToReject() {
    const reason = await askWhyRejected();
    if (reason !== null) reject.mutate({ params, body: { reason } });
  }

  return (
    <>
      <Button
        small
        variant="quiet"
        label={t('approvals.reject')}
        busy={reject.isPending}
        onPress={askToReject}
      />
      <Button
        small
        label={t('approvals.approve')}
        busy={approve.isPending}
        onPress={() => approve.mutate({ params })}
      />
    </>
  );
}
