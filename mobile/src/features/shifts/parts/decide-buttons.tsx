import { NOTE_LENGTH } from '@allone/domain/approvals';

import { t } from '@/text';
import { Button } from '@/ui/button';
import { askText } from '@/ui/overlay/ask';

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
    const reason = await askText({
      title: t('approvals.rejectQuestion', { count: 1 }),
      label: t('approvals.note'),
      confirmLabel: t('shifts.place.reject'),
      maxLength: NOTE_LENGTH,
      optional: true,
      danger: true,
    });
    if (reason !== null) reject.mutate({ params, body: { reason } });
  }

  return (
    <>
      <Button
        small
        variant="quiet"
        label={t('shifts.place.reject')}
        busy={reject.isPending}
        onPress={askToReject}
      />
      <Button
        small
        label={t('shifts.place.approve')}
        busy={approve.isPending}
        onPress={() => approve.mutate({ params })}
      />
    </>
  );
}
