import { router, useLocalSearchParams } from 'expo-router';

import { linkedDate } from '@/platform/time';
import { t } from '@/text';
import { Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';

import { MyShifts } from './calendar/my-shifts';
import { WeekCalendar } from './calendar/week-calendar';
import { usePublishAction } from './parts/use-publish-action';

export function ShiftsScreen() {
  const { view, date } = useLocalSearchParams<{ view?: string; date?: string }>();
  const isMine = view === 'mine';
  const publish = usePublishAction();

  return (
    <Screen
      title={t('shifts.title')}
      back="/more"
      actions={publish}
      scroll={false}
      toolbar={
        <Segmented
          label={t('shifts.calendar.view')}
          options={[
            { value: 'calendar', label: t('shifts.calendar.open') },
            { value: 'mine', label: t('shifts.calendar.mine') },
          ]}
          value={isMine ? 'mine' : 'calendar'}
          onChange={(chosen) => router.setParams({ view: chosen })}
        />
      }
    >
      {isMine ? <MyShifts /> : <WeekCalendar key={date} startDate={linkedDate(date)} />}
    </Screen>
  );
}
