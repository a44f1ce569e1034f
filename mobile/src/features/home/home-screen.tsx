import { useIsFocused } from 'expo-router';
import { useDeferredValue } from 'react';

import { CheckInCard, HistoryRow, TeamRow } from '@/features/attendance';
import { DashboardTile } from '@/features/dashboard';
import { useNotificationBell } from '@/features/notifications';
import { NextTasks } from '@/features/tasks';
import { refreshAll } from '@/platform/query';
import { useCan } from '@/platform/session';
import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { Columns } from '@/ui/columns';
import { Group } from '@/ui/group';
import { Loaded } from '@/ui/loaded';
import { Screen } from '@/ui/screen';
import { useIsWide } from '@/ui/use-is-wide';

import { Greeting } from './greeting';
import { SetUpList } from './set-up-list';
import { TodayShifts } from './today-shifts';
import { useHome } from './use-home';
import { Waiting } from './waiting';

export function HomeScreen() {
  // So that the tap which leaves Home or returns to it does not wait for Home to render.
  return <Home inFront={useDeferredValue(useIsFocused())} />;
}

function Home({ inFront }: { inFront: boolean }) {
  const query = useHome(inFront);
  const bell = useNotificationBell();
  const overseesCompany = useCan('overseeCompany');
  const leadsTeam = useCan('leadTeam');
  // A phone's Home stays one request, and a hidden one follows no list.
  const listsTasks = useIsWide() && inFront;
  const { today } = useCompanyTime();

  return (
    <Screen
      title={t('shell.home')}
      back={false}
      actions={[bell]}
      onRefresh={refreshAll}
      width="wide"
    >
      <Greeting />
      <Loaded query={query}>
        {(home) => (
          <Columns
            first={
              <>
                {home.setUp && <SetUpList done={home.setUp} />}
                {/* A cached reply can be yesterday's. */}
                {home.attendance.date === today && <TodayShifts today={home.shifts} />}
                <CheckInCard status={home.attendance} />
                {overseesCompany && <DashboardTile />}
              </>
            }
            second={
              <>
                <Waiting home={home} />
                {listsTasks && <NextTasks />}
                <Group inset={68}>
                  {leadsTeam && !overseesCompany && <TeamRow />}
                  <HistoryRow />
                </Group>
              </>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
