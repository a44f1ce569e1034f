import type { SlotDetail } from '@allone/domain/shifts';
import type { Person } from '@allone/domain/staff';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';

import { PeopleSheet, PersonRow } from '@/features/staff';
import { useAccount, useCan } from '@/platform/session';
import { t } from '@/text';
import { Group } from '@/ui/group';
import { IconButton } from '@/ui/icon-button';
import { toast } from '@/ui/overlay/toast';
import { Row } from '@/ui/row';

import { DecideButtons } from '../parts/decide-buttons';
import { FailuresSheet } from '../parts/failures-sheet';
import { RemoveSheet, type Removal } from '../parts/remove-sheet';
import { useShiftWrite } from '../parts/use-shift-write';

export function SlotPeople({ slot }: { slot: SlotDetail }) {
  const { user } = useAccount();
  const leads = useCan('leadTeam');
  const isAdmin = useCan('administer');
  const [removal, setRemoval] = useState<Removal>();
  const [picking, setPicking] = useState(false);
  const assign = useShiftWrite('POST /shifts/slots/:id/assign');
  const seatedIds = slot.people
    .filter(({ status }) => status === 'approved')
    .map(({ person }) => person.id);

  function assignPeople(people: Person[]) {
    if (people.length === 0) return;
    assign.mutate(
      { params: { id: slot.id }, body: { userIds: people.map(({ id }) => id) } },
      {
        onSuccess: ({ done }) =>
          done > 0 && toast.success(t('shifts.slot.assigned', { count: done })),
      },
    );
  }

  function controlOf({ registrationId, person, status, canArrange }: SlotDetail['people'][number]) {
    if (!canArrange) return undefined;
    if (status === 'pending') return <DecideButtons registrationId={registrationId} />;
    const remove = () => setRemoval({ person, registrationId, shift: slot });
    return (
      <IconButton
        icon={UserMinus}
        size={22}
        color="secondary"
        label={t('shifts.place.change')}
        onPress={remove}
      />
    );
  }

  return (
    <>
      <Group
        title={t('shifts.slot.people')}
        footer={slot.people.length === 0 ? t('shifts.slot.nobody') : undefined}
        inset={68}
      >
        {slot.people.map((place) => (
          <PersonRow
            key={place.registrationId}
            person={place.person}
            subtitle={place.status === 'pending' ? t('shifts.status.pending') : undefined}
            control={controlOf(place)}
          />
        ))}
        {leads && slot.approvedCount < slot.capacity && (
          <Row
            icon={UserPlus}
            tone="brand"
            title={t('shifts.slot.assign')}
            disabled={assign.isPending}
            onPress={() => setPicking(true)}
          />
        )}
      </Group>
      <PeopleSheet
        multiple
        open={picking}
        onClose={() => setPicking(false)}
        title={t('shifts.slot.assign')}
        confirmLabel={t('shifts.roster.assign')}
        teamOnly={!isAdmin}
        excludeIds={isAdmin ? seatedIds : [...seatedIds, user.id]}
        onSelect={assignPeople}
      />
      <FailuresSheet write={assign} />
      {removal && <RemoveSheet {...removal} onClose={() => setRemoval(undefined)} />}
    </>
  );
}
