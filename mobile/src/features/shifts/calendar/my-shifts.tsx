import type { MyDay } from '@allone/domain/shifts';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import TreePalm from 'lucide-react-native/icons/tree-palm';

import { useCompanyTime, useNow } from '@/platform/time';
import { t } from '@/text';
import { dotted } from '@/text/dotted';
import { EmptyState } from '@/ui/empty-state';
import { Group } from '@/ui/group';
import { List } from '@/ui/list';
import { Loaded } from '@/ui/loaded';
import { Row } from '@/ui/row';
import { YStack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { Invitations } from '../parts/invitations';
import { useMyDays } from '../use-my-days';
import { useShiftTimes } from '../wording';
import { DayHeading } from './day-heading';

const NAMES_SHOWN = 4;

export function MyShifts() {
  const days = useMyDays();
  const { today } = useCompanyTime();
  const now = useNow();
  const isShown = ({ date, shifts, leave, holiday }: MyDay) =>
    date < today
      ? shifts.some(({ endsAt }) => Date.parse(endsAt) > now)
      : shifts.length > 0 || !!leave || !!holiday;

  return (
    <Loaded query={days}>
      {({ items }) => (
        <List
          items={items.filter(isShown)}
          keyOf={({ date }) => date}
          renderItem={(day) => <Day {...day} />}
          header={<Invitations />}
          empty={
            <EmptyState
              icon={CalendarClock}
              title={t('shifts.mine.empty')}
              message={t('shifts.mine.emptyHelp')}
            />
          }
          onRefresh={days.refetch}
          inset={false}
          rowHeight={120}
          focusable
        />
      )}
    </Loaded>
  );
}

function Day({ date, shifts, leave, holiday }: MyDay) {
  return (
    <YStack role="group">
      <DayHeading date={date} />
      <Group inset={68}>
        {holiday !== null && <Row icon={CalendarOff} tone="info" title={holiday} />}
        {leave !== null && <Row icon={TreePalm} tone="info" title={t(`shifts.onLeave.${leave}`)} />}
        {shifts.map((shift) => (
          <ShiftRow key={shift.startsAt} shift={shift} />
        ))}
      </Group>
    </YStack>
  );
}

function ShiftRow({ shift }: { shift: MyDay['shifts'][number] }) {
  const timesOf = useShiftTimes();
  const { slotId, colleagues } = shift;
  const names = colleagues
    .slice(0, NAMES_SHOWN)
    .map(({ fullName }) => fullName)
    .join(', ');
  const hasMore = shift.hasMoreColleagues || colleagues.length > NAMES_SHOWN;

  return (
    <Row
      icon={CalendarClock}
      tone="brand"
      title={timesOf(shift)}
      subtitle={dotted(shift.name, shift.siteName)}
      onPress={slotId ? () => router.push(`/shifts/slots/${slotId}`) : undefined}
    >
      {names ? (
        <Text variant="detail" tone="secondary">
          {t(hasMore ? 'shifts.mine.withMore' : 'shifts.mine.with', { names })}
        </Text>
      ) : null}
    </Row>
  );
}
