import { addDays, weekOf } from '@allone/domain/calendar';
import type { CalendarSlot } from '@allone/domain/shifts';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';

import { useApiList, useApiQuery } from '@/platform/query';
import { useCan } from '@/platform/session';
import { formatRange, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { dotted } from '@/text/dotted';
import { ChipBar } from '@/ui/chip';
import { ChoiceChip } from '@/ui/choice-chip';
import { Corners } from '@/ui/corners';
import { EmptyState } from '@/ui/empty-state';
import { Hairline } from '@/ui/hairline';
import { List } from '@/ui/list';
import { Loaded } from '@/ui/loaded';
import { PeriodStepper } from '@/ui/period-stepper';
import { Row } from '@/ui/row';
import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { Invitations } from '../parts/invitations';
import { SlotButton } from '../parts/slot-button';
import { StatusTag } from '../parts/status-tag';
import { useShiftTimes } from '../wording';
import { DayHeading } from './day-heading';
import { WeekStrip } from './week-strip';

export function WeekCalendar({ startDate }: { startDate?: string }) {
  const { today } = useCompanyTime();
  const [week, setWeek] = useState(weekOf(startDate ?? today));
  const [day, setDay] = useState<string>();
  const [siteId, setSiteId] = useState<string>();
  const sites = useApiQuery('GET /sites').data?.items ?? [];

  // This week's list starts at today. An earlier day is a press away in the strip.
  const from = day ?? (week.from < today && today <= week.to ? today : week.from);
  const slots = useApiList('GET /shifts/slots', { query: { from, to: day ?? week.to, siteId } });

  function step(days: number) {
    setWeek(weekOf(addDays(week.from, days)));
    setDay(undefined);
  }

  return (
    <>
      <PeriodStepper
        label={formatRange(week, 'short')}
        onPrevious={() => step(-7)}
        onNext={() => step(7)}
      />
      <WeekStrip week={week} selected={day} onSelect={setDay} />
      {sites.length > 1 && (
        <ChipBar>
          <ChoiceChip
            title={t('shifts.site')}
            allLabel={t('shifts.allSites')}
            options={sites.map(({ id, name }) => ({ value: id, label: name }))}
            value={siteId}
            onChange={setSiteId}
          />
        </ChipBar>
      )}
      <Loaded query={slots}>
        {(items) => (
          <List
            items={items}
            keyOf={({ id }) => id}
            renderItem={(slot, index) => (
              <SlotRow
                slot={slot}
                startsDay={slot.date !== items[index - 1]?.date}
                endsDay={slot.date !== items[index + 1]?.date}
              />
            )}
            header={<Invitations />}
            empty={<NothingPublished from={from} />}
            paging={slots}
            onRefresh={slots.refetch}
            inset={false}
            rowHeight={96}
          />
        )}
      </Loaded>
    </>
  );
}

interface SlotRowProps {
  slot: CalendarSlot;
  startsDay: boolean;
  endsDay: boolean;
}

function SlotRow({ slot, startsDay, endsDay }: SlotRowProps) {
  const timesOf = useShiftTimes();
  const { id, mine, obstacle } = slot;
  const left = slot.capacity - slot.approvedCount;

  return (
    <YStack role="group">
      {startsDay && <DayHeading date={slot.date} />}
      <Corners top={startsDay} bottom={endsDay}>
        <YStack backgroundColor="$surface">
          {!startsDay && <Hairline inset={16} />}
          <Row
            title={slot.name}
            subtitle={dotted(timesOf(slot), slot.siteName)}
            onPress={() => router.push(`/shifts/slots/${id}`)}
            control={<SlotButton small slot={slot} />}
          >
            <XStack alignItems="center" flexWrap="wrap" columnGap="$sm" paddingTop={2}>
              {mine && <StatusTag status={mine.status} />}
              {left > 0 && (
                <Text variant="detail" tone="secondary">
                  {t('shifts.calendar.placesLeft', { count: left })}
                </Text>
              )}
              {obstacle && (
                <Text variant="detail" tone="warning" flexShrink={1}>
                  {obstacle.message}
                </Text>
              )}
            </XStack>
          </Row>
        </YStack>
      </Corners>
    </YStack>
  );
}

function NothingPublished({ from }: { from: string }) {
  const isAdmin = useCan('administer');
  const publish = {
    label: t('shifts.publish.title'),
    onPress: () => router.push(`/shifts/publish?from=${from}`),
  };
  return (
    <EmptyState
      icon={CalendarClock}
      title={t('shifts.calendar.empty')}
      message={t(isAdmin ? 'shifts.calendar.emptyHelpAdmin' : 'shifts.calendar.emptyHelp')}
      action={isAdmin ? publish : undefined}
    />
  );
}
