import { monthOf, rangeOfMonth, type CalendarMonth } from '@allone/domain/calendar';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListIcon from 'lucide-react-native/icons/list';
import Sheet from 'lucide-react-native/icons/sheet';
import { useState, type ReactNode } from 'react';

import { nameOf } from '@/features/staff';
import { useApiQuery } from '@/platform/query';
import { useCan } from '@/platform/session';
import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { Loaded } from '@/ui/loaded';
import { Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';

import { PersonMonth } from './history/person-month';
import { TeamDay, TeamMonth } from './history/team-lists';
import { DateStepper, MonthStepper } from './steppers';
import { usePlaceParams } from './use-place-params';

const views = ['mine', 'teamDay', 'teamMonth'] as const;

export function HistoryScreen() {
  const place = usePlaceParams();
  const switchesToTeam = useCan('leadTeam') && place.isOwn;
  const linked = useLocalSearchParams<{ view?: string }>().view;
  const [view, setView] = useState(views.find((one) => switchesToTeam && one === linked) ?? 'mine');
  const [month, setMonth] = useState(place.month);
  const [date, setDate] = useState(useCompanyTime().today);
  const options = views.map((value) => ({ value, label: t(`attendance.views.${value}`) }));

  const toolbar = (
    <>
      {switchesToTeam && (
        <Segmented
          label={t('attendance.title')}
          options={options}
          value={view}
          onChange={setView}
        />
      )}
      {view === 'teamDay' ? (
        <DateStepper date={date} onChange={setDate} />
      ) : (
        <MonthStepper month={month} onChange={setMonth} />
      )}
    </>
  );
  if (view === 'mine') return <MonthScreen {...place} month={month} toolbar={toolbar} />;

  const actions = [timesheetAction(view === 'teamDay' ? monthOf(date) : month)];
  return (
    <Screen title={t('attendance.title')} actions={actions} toolbar={toolbar} scroll={false}>
      {view === 'teamDay' ? <TeamDay date={date} /> : <TeamMonth month={month} />}
    </Screen>
  );
}

function timesheetAction(month: CalendarMonth) {
  const params = { ...rangeOfMonth(month) };
  const onPress = () => router.push({ pathname: '/attendance/timesheet', params });
  return { label: t('attendance.timesheet.title'), icon: Sheet, onPress };
}

interface MonthScreenProps {
  userId: string;
  isOwn: boolean;
  month: CalendarMonth;
  toolbar: ReactNode;
}

function MonthScreen({ userId, isOwn, month, toolbar }: MonthScreenProps) {
  const [asCalendar, setAsCalendar] = useState(false);
  const history = useApiQuery(
    'GET /attendance/month',
    { query: { month, userId } },
    { staleTime: 0 },
  );
  const switchLayout = {
    label: t(asCalendar ? 'attendance.showList' : 'attendance.showCalendar'),
    icon: asCalendar ? ListIcon : CalendarDays,
    onPress: () => setAsCalendar(!asCalendar),
  };

  return (
    <Screen
      title={!isOwn && history.data ? nameOf(history.data.person) : t('attendance.title')}
      actions={isOwn ? [timesheetAction(month), switchLayout] : [switchLayout]}
      onRefresh={history.refetch}
      toolbar={toolbar}
    >
      <Loaded query={history}>
        {(data) => <PersonMonth {...data} month={month} asCalendar={asCalendar} />}
      </Loaded>
    </Screen>
  );
}
