import { CheckInCard, HistoryRow } from '@/features/attendance';
import { DashboardTile } from '@/features/dashboard';
import { useNotificationBell } from '@/features/notifications';
import { refreshAll } from '@/platform/query';
import { useCan } from '@/platform/session';
import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { Group } from '@/ui/group';
import { Loaded } from '@/ui/loaded';
import { Screen } from '@/ui/screen';

import { Greeting } from './greeting';
import { SetUpList } from './set-up-list';
import { TodayShifts } from './today-shifts';
import { useHome } from './use-home';
import { Waiting } from './waiting';

export function HomeScreen() {
  const query = useHome();
  const bell = useNotificationBell();
  const overseesCompany = useCan('overseeCompany');
  const { today } = useCompanyTime();

  return (
    <Screen title={t('shell.home')} back={false} actions={[bell]} onRefresh={refreshAll}>
      <Greeting />
      <Loaded query={query}>
        {(home) => (
          <>
            {home.setUp && <SetUpList done={home.setUp} />}
            {/* A cached reply can be yesterday's. */}
            {home.attendance.date === today && <TodayShifts today={home.shifts} />}
            <CheckInCard status={home.attendance} />
            {overseesCompany && <DashboardTile />}
            <Waiting home={home} />
            <Group>
              <HistoryRow />
            </Group>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
