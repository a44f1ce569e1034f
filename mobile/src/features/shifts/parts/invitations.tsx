import type { CoverInvitation } from '@allone/domain/shifts';

import { PersonAvatar } from '@/features/staff';
import { useApiQuery } from '@/platform/query';
import { t } from '@/text';
import { dotted } from '@/text/dotted';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { confirm } from '@/ui/overlay/ask';
import { Row } from '@/ui/row';
import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { shiftTitle, useShiftTimes } from '../wording';
import { useShiftWrite } from './use-shift-write';

/** The requests for cover that the person was sent: all of them, or those for one slot. */
export function Invitations({ slotId }: { slotId?: string }) {
  const all = useApiQuery('GET /shifts/covers').data?.items ?? [];
  const invitations = all.filter(({ slot }) => !slotId || slot.id === slotId);
  if (invitations.length === 0) return null;
  return (
    <Group title={t('shifts.cover.invitations')} inset={68}>
      {invitations.map((invitation) => (
        <Invitation key={invitation.id} {...invitation} />
      ))}
    </Group>
  );
}

function Invitation({ id, slot, askedBy, isOffer, obstacle }: CoverInvitation) {
  const timesOf = useShiftTimes();
  const accept = useShiftWrite('POST /shifts/covers/:id/accept', t('shifts.cover.accepted'));
  const decline = useShiftWrite('POST /shifts/covers/:id/decline');
  const params = { id };

  async function askToDecline() {
    const confirmed = await confirm({
      title: t('shifts.cover.declineQuestion'),
      message: shiftTitle(slot),
      confirmLabel: t('shifts.cover.decline'),
      danger: true,
    });
    if (confirmed) decline.mutate({ params });
  }

  return (
    <YStack backgroundColor="$surface">
      <Row
        leading={<PersonAvatar person={askedBy} />}
        title={shiftTitle(slot)}
        subtitle={dotted(timesOf(slot), slot.siteName)}
      >
        <Text variant="detail" tone={obstacle ? 'warning' : 'secondary'}>
          {obstacle?.message ??
            t(isOffer ? 'shifts.cover.offeredBy' : 'shifts.cover.askedBy', {
              name: askedBy.fullName,
            })}
        </Text>
      </Row>
      <XStack justifyContent="flex-end" gap="$sm" paddingHorizontal="$md" paddingBottom="$md">
        <Button
          small
          variant="quiet"
          label={t('shifts.cover.decline')}
          busy={decline.isPending}
          onPress={askToDecline}
        />
        <Button
          small
          label={t('shifts.cover.accept')}
          disabled={obstacle !== null}
          busy={accept.isPending}
          onPress={() => accept.mutate({ params })}
        />
      </XStack>
    </YStack>
  );
}
