import type { CountedSlot } from '@allone/domain/dashboard';
import type { FreePerson } from '@allone/domain/shifts';
import { useState } from 'react';

import { PersonRow } from '@/features/staff';
import { useApiMutation, useApiQuery } from '@/platform/query';
import { formatDuration } from '@/platform/time';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { Loaded } from '@/ui/loaded';
import { NoticeBar } from '@/ui/notice-bar';
import { Sheet } from '@/ui/overlay/sheet';
import { toast } from '@/ui/overlay/toast';
import { Tag } from '@/ui/tag';

/** Who is free for a slot, with the rested ones ticked to be asked. */
export function CoverSheet({ slot, onClose }: { slot: CountedSlot; onClose: () => void }) {
  const params = { id: slot.id };
  const free = useApiQuery('GET /shifts/slots/:id/free', { params }, { persist: false });
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const isTicked = ({ person, shortRestMinutes }: FreePerson) =>
    ticks[person.id] ?? shortRestMinutes === null;
  const userIds = (free.data?.items ?? []).filter(isTicked).map(({ person }) => person.id);

  const ask = useApiMutation('POST /shifts/slots/:id/cover', {
    stale: ['/shifts'],
    onSuccess({ askedCount }) {
      toast.success(t('dashboard.askedForCover', { count: askedCount }));
      onClose();
    },
  });
  const places = slot.capacity - slot.approvedCount;

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('dashboard.coverTitle', { shift: slot.name })}
      scroll={false}
      footer={
        <>
          {ask.error && <NoticeBar tone="danger" message={ask.error.message} />}
          <Button
            label={t('dashboard.askForCover', { count: userIds.length })}
            disabled={userIds.length === 0}
            busy={ask.isPending}
            onPress={() => ask.mutate({ params, body: { userIds, places } })}
          />
        </>
      }
    >
      <Loaded query={free}>
        {({ items }) => (
          <List
            items={items}
            keyOf={({ person }) => person.id}
            empty={<EmptyState message={t('dashboard.nobodyFree')} />}
            renderItem={(one) => (
              <PersonRow
                person={one.person}
                subtitle={t('dashboard.weekLoad', { duration: formatDuration(one.weekMinutes) })}
                trailing={<RestTag minutes={one.shortRestMinutes} />}
                checked={isTicked(one)}
                onPress={() => setTicks({ ...ticks, [one.person.id]: !isTicked(one) })}
              />
            )}
          />
        )}
      </Loaded>
    </Sheet>
  );
}

function RestTag({ minutes }: { minutes: number | null }) {
  if (minutes === null) return <Tag tone="brand" label={t('dashboard.rested')} />;
  return (
    <Tag tone="warning" label={t('dashboard.shortRest', { duration: formatDuration(minutes) })} />
  );
}
