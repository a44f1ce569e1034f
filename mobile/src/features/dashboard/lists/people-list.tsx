import type { CountedPerson, DashboardFilter, PeopleFigure } from '@allone/domain/dashboard';
import { router } from 'expo-router';
import { useState } from 'react';

import { PersonRow, useDepartments } from '@/features/staff';
import { useApiList } from '@/platform/query';
import { useAccount } from '@/platform/session';
import { formatDuration, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { dotted } from '@/text/dotted';
import { Button } from '@/ui/button';
import { SearchBar } from '@/ui/search-bar';
import { Text } from '@/ui/text';

import { useSiteNames } from '../use-site-names';
import { FigureList, PAGE } from './figure-list';

const MOST_WITHOUT_SEARCH = 10;

interface PeopleListProps {
  filter: DashboardFilter;
  figure: PeopleFigure;
  lastNight?: boolean;
  count: number;
}

export function PeopleList({ filter, figure, lastNight, count }: PeopleListProps) {
  const [typed, setTyped] = useState('');
  const search = typed.trim().slice(0, 100) || undefined;
  const query = useApiList(
    'GET /dashboard/lists/people',
    { query: { ...filter, ...PAGE, figure, lastNight, search } },
    { keepPrevious: true, persist: !search },
  );

  return (
    <>
      {(count > MOST_WITHOUT_SEARCH || typed !== '') && (
        <SearchBar value={typed} onChange={setTyped} placeholder={t('dashboard.searchPeople')} />
      )}
      <FigureList
        query={query}
        keyOf={({ person }) => person.id}
        renderItem={(row) => <CountedRow row={row} offersMessage={figure === 'absent'} />}
        empty={t(search ? 'common.noMatches' : `dashboard.nobody.${figure}`)}
      />
    </>
  );
}

function CountedRow({ row, offersMessage }: { row: CountedPerson; offersMessage: boolean }) {
  const { person, date, arrivedAt, lateMinutes, shift } = row;
  const { time, timeWithSeconds } = useCompanyTime();
  const department = useDepartments().nameOf(row.departmentId);
  const site = useSiteNames().nameOf(row.siteId);
  const reachable = useAccount().user.id !== person.id && person.status === 'active';

  const late = lateMinutes > 0;
  const shiftTimes =
    shift && t('dashboard.shiftTimes', { from: time(shift.startsAt), to: time(shift.endsAt) });
  const story = arrivedAt
    ? dotted(
        t('dashboard.arrivedAt', { time: late ? timeWithSeconds(arrivedAt) : time(arrivedAt) }),
        late
          ? t('dashboard.lateBy', { duration: formatDuration(lateMinutes) })
          : (shiftTimes ?? t('dashboard.unscheduled')),
      )
    : shiftTimes;

  return (
    <PersonRow
      person={person}
      subtitle={dotted(department, site)}
      onPress={() =>
        router.push({ pathname: '/attendance/day', params: { userId: person.id, date } })
      }
      control={
        offersMessage &&
        reachable && (
          <Button
            small
            variant="quiet"
            label={t('dashboard.message')}
            onPress={() => router.push(`/chat/with/${person.id}`)}
          />
        )
      }
    >
      {story && (
        <Text variant="detail" tone={late ? 'warning' : 'secondary'}>
          {story}
        </Text>
      )}
    </PersonRow>
  );
}
