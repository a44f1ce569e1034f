import type { SlotDetail } from '@allone/domain/shifts';
import { useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { useApiQuery } from '@/platform/query';
import { useCan } from '@/platform/session';
import { formatDate, useNow } from '@/platform/time';
import { t } from '@/text';
import { dotted } from '@/text/dotted';
import { Group } from '@/ui/group';
import { Loaded } from '@/ui/loaded';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { Invitations } from './parts/invitations';
import { SlotButton } from './parts/slot-button';
import { StatusTag } from './parts/status-tag';
import { FreePeople } from './slot/free-people';
import { SlotAdmin } from './slot/slot-admin';
import { SlotCovers } from './slot/slot-covers';
import { SlotPeople } from './slot/slot-people';
import { useShiftTimes } from './wording';

export function SlotScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const slot = useApiQuery('GET /shifts/slots/:id', { params: { id } });
  return (
    <Screen title={slot.data?.name ?? t('shifts.shift')} back="/shifts" onRefresh={slot.refetch}>
      <Loaded query={slot}>{(detail) => <Slot slot={detail} />}</Loaded>
    </Screen>
  );
}

function Slot({ slot }: { slot: SlotDetail }) {
  const leads = useCan('leadTeam');
  const isAdmin = useCan('administer');
  const needsPeople = Date.parse(slot.startsAt) > useNow() && slot.approvedCount < slot.capacity;
  return (
    <>
      <Summary slot={slot} />
      <Invitations slotId={slot.id} />
      <SlotCovers slot={slot} />
      <SlotPeople slot={slot} />
      {leads && needsPeople && <FreePeople slot={slot} />}
      {isAdmin && <SlotAdmin slot={slot} />}
    </>
  );
}

function Summary({ slot }: { slot: SlotDetail }) {
  const timesOf = useShiftTimes();
  const { mine, obstacle, breakStartsAt, breakEndsAt, capacity } = slot;
  const unpaid =
    breakStartsAt && breakEndsAt && timesOf({ startsAt: breakStartsAt, endsAt: breakEndsAt });

  return (
    <Group>
      <Row
        icon={CalendarClock}
        tone="brand"
        title={formatDate(slot.date, 'long')}
        subtitle={dotted(
          timesOf(slot),
          slot.siteName,
          unpaid && t('shifts.breakTimes', { times: unpaid }),
        )}
      />
      <Row
        title={t('shifts.slot.places')}
        value={t('shifts.slot.placesOf', { taken: slot.approvedCount, capacity })}
      />
      <Row
        title={t('shifts.slot.myStatus')}
        subtitle={mine?.reason ?? (mine ? undefined : t('shifts.slot.notRegistered'))}
        trailing={mine && <StatusTag status={mine.status} />}
        control={<SlotButton small slot={slot} />}
      >
        {obstacle && (
          <Text variant="detail" tone="warning">
            {obstacle.message}
          </Text>
        )}
      </Row>
    </Group>
  );
}
