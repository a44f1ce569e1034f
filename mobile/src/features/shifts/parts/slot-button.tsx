import type { CalendarSlot } from '@allone/domain/shifts';

import { t } from '@/text';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/overlay/ask';

import { shiftTitle } from '../wording';
import { useShiftWrite } from './use-shift-write';

/** Register or Cancel, as the server says. Show the slot's obstacle beside it. */
export function SlotButton({ slot, small }: { slot: CalendarSlot; small?: boolean }) {
  const register = useShiftWrite(
    'POST /shifts/slots/:id/register',
    t('shifts.calendar.registered'),
  );
  const cancel = useShiftWrite(
    'POST /shifts/registrations/:id/cancel',
    t('shifts.calendar.cancelled'),
  );
  const look = {
    small,
    disabled: slot.obstacle !== null,
    busy: register.isPending || cancel.isPending,
  };
  const { mine } = slot;

  async function askToCancel(id: string) {
    const confirmed = await confirm({
      title: t('shifts.calendar.cancelQuestion', { shift: shiftTitle(slot) }),
      confirmLabel: t('shifts.calendar.cancelConfirm'),
      cancelLabel: t('shifts.calendar.keep'),
      danger: true,
    });
    if (confirmed) cancel.mutate({ params: { id } });
  }

  return mine && slot.action === 'cancel' ? (
    <Button
      {...look}
      variant="quiet"
      label={t('common.cancel')}
      onPress={() => askToCancel(mine.id)}
    />
  ) : (
    <Button
      {...look}
      label={t('shifts.calendar.register')}
      onPress={() => register.mutate({ params: { id: slot.id } })}
    />
  );
}
