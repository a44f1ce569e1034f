import type { DayStory } from '@allone/domain/attendance';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Lock from 'lucide-react-native/icons/lock';

import { nameOf } from '@/features/staff';
import { useApiQuery } from '@/platform/query';
import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { Loaded } from '@/ui/loaded';
import { NoticeBar } from '@/ui/notice-bar';
import { Screen } from '@/ui/screen';

import { MinutesGroup } from './day/minutes-group';
import { RecordGroups } from './day/record-groups';
import { RequestsGroup } from './day/requests-group';
import { ShiftsGroup } from './day/shifts-group';
import { useCorrect } from './day/use-correct';
import { DateStepper } from './steppers';
import { usePlaceParams } from './use-place-params';

/** One person's day, with everything that led to its minutes. */
export function DayScreen() {
  const { userId, isOwn, date } = usePlaceParams();
  const { today } = useCompanyTime();
  const day = useApiQuery('GET /attendance/day', { query: { date, userId } }, { staleTime: 0 });
  const story = day.data;
  const showMonth = {
    label: t('attendance.day.showMonth'),
    icon: CalendarDays,
    onPress: () =>
      router.push({ pathname: '/attendance', params: { userId, month: date.slice(0, 7) } }),
  };

  return (
    <Screen
      title={!isOwn && story ? nameOf(story.person) : t('attendance.day.title')}
      back="/attendance"
      actions={isOwn ? [] : [showMonth]}
      onRefresh={day.refetch}
      toolbar={<DateStepper date={date} onChange={(other) => router.setParams({ date: other })} />}
      footer={story && date <= today && <CorrectButton story={story} />}
    >
      <Loaded query={day}>
        {(loaded) => (
          <>
            {loaded.locked && <NoticeBar flush icon={Lock} message={t('attendance.day.locked')} />}
            <ShiftsGroup day={loaded} />
            <RecordGroups story={loaded} />
            <MinutesGroup figures={loaded.figures} />
            <RequestsGroup requests={loaded.requests} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function CorrectButton({ story }: { story: DayStory }) {
  const correct = useCorrect(story);
  if (story.actions.includes('request')) {
    return <Button label={t('attendance.correction.request')} onPress={correct} />;
  }
  return (
    story.actions.includes('enter') && (
      <Button label={t('attendance.correction.enter')} onPress={correct} />
    )
  );
}
