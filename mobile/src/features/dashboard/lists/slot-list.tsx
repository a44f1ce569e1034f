import type { CountedSlot, DashboardFilter } from '@allone/domain/dashboard';
import { router } from 'expo-router';
import { useState } from 'react';

import { useApiList } from '@/platform/query';
import { formatDate, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { dotted } from '@/text/dotted';
import { Button } from '@/ui/button';
import { Row } from '@/ui/row';
import { space } from '@/ui/theme/metrics';
import { Text } from '@/ui/text';

import { useSiteNames } from '../use-site-names';
import { CoverSheet } from './cover-sheet';
import { FigureList, PAGE } from './figure-list';

export function SlotList({ filter, short }: { filter: DashboardFilter; short?: boolean }) {
  const query = useApiList('GET /dashboard/lists/slots', { query: { ...filter, ...PAGE, short } });
  const [coveringId, setCoveringId] = useState<string>();
  const covering = query.data?.find(({ id }) => id === coveringId);

  return (
    <>
      <FigureList
        query={query}
        keyOf={({ id }) => id}
        inset={space.lg}
        empty={t(short ? 'dashboard.noneShort' : 'dashboard.noSlots')}
        renderItem={(slot) => <SlotRow slot={slot} onCover={() => setCoveringId(slot.id)} />}
      />
      {covering?.short && <CoverSheet slot={covering} onClose={() => setCoveringId(undefined)} />}
    </>
  );
}

function SlotRow({ slot, onCover }: { slot: CountedSlot; onCover: () => void }) {
  const { id, name, date, startsAt, endsAt, approvedCount: approved, capacity, short } = slot;
  const { span } = useCompanyTime();
  const site = useSiteNames().nameOf(slot.siteId);

  return (
    <Row
      title={dotted(name, site)}
      subtitle={`${formatDate(date, 'weekday')}, ${span(startsAt, endsAt)}`}
      onPress={() => router.push(`/shifts/slots/${id}`)}
      control={
        short && <Button small variant="quiet" label={t('dashboard.findCover')} onPress={onCover} />
      }
    >
      <Text variant="detail" tone={short ? 'warning' : 'secondary'}>
        {t('dashboard.placesOfWeek', { approved, capacity })}
      </Text>
    </Row>
  );
}
