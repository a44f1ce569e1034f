import { isRested, type FreePerson, type ShiftSlot } from '@allone/domain/shifts';
import { useState } from 'react';

import { PersonRow } from '@/features/staff';
import { useApiQuery } from '@/platform/query';
import { formatDuration } from '@/platform/time';
import { t } from '@/text';
import { dotted } from '@/text/dotted';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { Loaded } from '@/ui/loaded';
import { toast } from '@/ui/overlay/toast';
import { Row } from '@/ui/row';
import { YStack } from '@/ui/stack';
import { Tag } from '@/ui/tag';

import { useShiftWrite } from '../parts/use-shift-write';

const SHOWN_AT_FIRST = 6;

interface FreePeopleProps {
  slot: Pick<ShiftSlot, 'id' | 'capacity' | 'approvedCount'>;
  onAsked?: () => void;
}

/** Who could fill a gap. Those in view who are rested start out ticked. */
export function FreePeople(props: FreePeopleProps) {
  const free = useApiQuery(
    'GET /shifts/slots/:id/free',
    { params: { id: props.slot.id } },
    { persist: false },
  );
  return <Loaded query={free}>{({ items }) => <Choice {...props} people={items} />}</Loaded>;
}

function Choice({ slot, onAsked, people }: FreePeopleProps & { people: FreePerson[] }) {
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const [showsAll, setShowsAll] = useState(false);
  const ask = useShiftWrite('POST /shifts/slots/:id/cover');
  const shown = showsAll ? people : people.slice(0, SHOWN_AT_FIRST);
  const userIds = shown
    .filter((one, index) => ticks[one.person.id] ?? (index < SHOWN_AT_FIRST && isRested(one)))
    .map(({ person }) => person.id);

  function askForCover() {
    const body = { userIds, places: slot.capacity - slot.approvedCount };
    ask.mutate(
      { params: { id: slot.id }, body },
      {
        onSuccess({ askedCount }) {
          toast.success(t('shifts.cover.asked', { count: askedCount }));
          setTicks({ ...ticks, ...Object.fromEntries(userIds.map((id) => [id, false])) });
          onAsked?.();
        },
      },
    );
  }

  return (
    <>
      <Group
        title={t('shifts.cover.free')}
        footer={t(people.length > 0 ? 'shifts.cover.freeHelp' : 'shifts.cover.nobodyFree')}
      >
        {shown.map(({ person, shortRestMinutes: rest, weekMinutes, isRegular }) => (
          <PersonRow
            key={person.id}
            person={person}
            subtitle={dotted(
              t('shifts.cover.weekHours', { hours: formatDuration(weekMinutes) }),
              isRegular && t('shifts.cover.regular'),
            )}
            trailing={
              rest === null ? (
                <Tag tone="brand" label={t('shifts.cover.rested')} />
              ) : (
                <Tag
                  tone="warning"
                  label={t('shifts.cover.shortRest', { rest: formatDuration(rest) })}
                />
              )
            }
            checked={userIds.includes(person.id)}
            onPress={() => setTicks({ ...ticks, [person.id]: !userIds.includes(person.id) })}
          />
        ))}
        {shown.length < people.length && (
          <Row
            title={t('shifts.more', { count: people.length - shown.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Group>
      {people.length > 0 && (
        <YStack paddingHorizontal="$lg">
          <Button
            label={t('shifts.cover.ask', { count: userIds.length })}
            disabled={userIds.length === 0}
            busy={ask.isPending}
            onPress={askForCover}
          />
        </YStack>
      )}
    </>
  );
}
