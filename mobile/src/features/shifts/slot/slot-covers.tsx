import type { SlotDetail } from '@allone/domain/shifts';
import HandHelping from 'lucide-react-native/icons/hand-helping';

import { PersonRow } from '@/features/staff';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { confirm } from '@/ui/overlay/ask';
import { toast } from '@/ui/overlay/toast';
import { Row } from '@/ui/row';

import { useShiftWrite } from '../parts/use-shift-write';

/** Offering one's own place, and the requests for cover that are open. */
export function SlotCovers({ slot: { mine, canOffer, covers } }: { slot: SlotDetail }) {
  const offer = useShiftWrite('POST /shifts/registrations/:id/offer');
  const withdraw = useShiftWrite('DELETE /shifts/covers/:id', t('shifts.status.withdrawn'));

  async function askToOffer(id: string) {
    const confirmed = await confirm({
      title: t('shifts.cover.offerQuestion'),
      message: t('shifts.cover.offerHelp'),
      confirmLabel: t('shifts.cover.offerConfirm'),
    });
    if (!confirmed) return;
    offer.mutate(
      { params: { id } },
      {
        onSuccess: ({ askedCount }) =>
          toast.success(t('shifts.cover.asked', { count: askedCount })),
      },
    );
  }

  return (
    <>
      {mine && canOffer && (
        <Group>
          <Row
            icon={HandHelping}
            tone="info"
            title={t('shifts.cover.offer')}
            disabled={offer.isPending}
            onPress={() => askToOffer(mine.id)}
          />
        </Group>
      )}
      {covers.length > 0 && (
        <Group title={t('shifts.cover.open')} inset={68}>
          {covers.map(({ id, askedBy, askedCount }) => (
            <PersonRow
              key={id}
              person={askedBy}
              subtitle={t('shifts.cover.waitingFor', { count: askedCount })}
              control={
                <Button
                  small
                  variant="quiet"
                  label={t('shifts.cover.withdraw')}
                  disabled={withdraw.isPending}
                  onPress={() => withdraw.mutate({ params: { id } })}
                />
              }
            />
          ))}
        </Group>
      )}
    </>
  );
}
