import { rangeOfMonth, type CalendarDate, type CalendarMonth } from '@allone/domain/calendar';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';

import { PersonRow } from '@/features/staff';
import { useApiList } from '@/platform/query';
import { useCan } from '@/platform/session';
import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { Loaded } from '@/ui/loaded';

import { formatHours } from '../format-hours';
import { Marks, type Mark } from '../marks';
import { openDay } from '../open-day';
import { useDayRow } from './use-day-row';

function Nobody() {
  const why = useCan('overseeCompany') ? 'attendance.noColleagues' : 'attendance.noTeam';
  return <EmptyState icon={Users} title={t(why)} message={t(`${why}Help`)} />;
}

export function TeamDay({ date }: { date: CalendarDate }) {
  const team = useApiList('GET /attendance/team', { query: { date } }, { staleTime: 0 });
  const rowOf = useDayRow();
  return (
    <Loaded query={team}>
      {(days) => (
        <List
          items={days}
          keyOf={({ person }) => person.id}
          renderItem={(day) => (
            <PersonRow
              person={day.person}
              onPress={() => openDay(day.person.id, date)}
              {...rowOf(day)}
            />
          )}
          paging={team}
          onRefresh={team.refetch}
          inset={68}
          empty={<Nobody />}
        />
      )}
    </Loaded>
  );
}

export function TeamMonth({ month }: { month: CalendarMonth }) {
  const team = useApiList(
    'GET /attendance/timesheet',
    { query: rangeOfMonth(month) },
    { staleTime: 0 },
  );
  return (
    <Loaded query={team}>
      {(rows) => (
        <List
          items={rows}
          keyOf={({ person }) => person.id}
          renderItem={({
            person,
            figures: { worked, daysPresent, timesLate, timesEarly, shiftsMissed },
          }) => (
            <PersonRow
              person={person}
              subtitle={t('attendance.daysPresent', { count: daysPresent })}
              value={formatHours(worked)}
              onPress={() =>
                router.push({ pathname: '/attendance', params: { userId: person.id, month } })
              }
            >
              <Marks
                marks={compact<Mark | false>([
                  shiftsMissed > 0 && {
                    label: t('attendance.shiftsMissed', { count: shiftsMissed }),
                    tone: 'danger',
                  },
                  timesLate > 0 && {
                    label: t('attendance.timesLate', { count: timesLate }),
                    tone: 'warning',
                  },
                  timesEarly > 0 && {
                    label: t('attendance.timesEarly', { count: timesEarly }),
                    tone: 'warning',
                  },
                ])}
              />
            </PersonRow>
          )}
          paging={team}
          onRefresh={team.refetch}
          inset={68}
          empty={<Nobody />}
        />
      )}
    </Loaded>
  );
}
