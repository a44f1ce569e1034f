import type { CountedSlot } from '@allone/domain/dashboard';

import { FreePeople } from '@/features/shifts';
import { t } from '@/text';
import { Sheet } from '@/ui/overlay/sheet';
import { YStack } from '@/ui/stack';

export function CoverSheet({ slot, onClose }: { slot: CountedSlot; onClose: () => void }) {
  return (
    <Sheet open onClose={onClose} title={t('dashboard.coverTitle', { shift: slot.name })}>
      <YStack gap="$sm" paddingBottom="$lg">
        <FreePeople slot={slot} onAsked={onClose} />
      </YStack>
    </Sheet>
  );
}
