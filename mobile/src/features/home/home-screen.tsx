import { CheckInCard, HistoryRow } from '@/features/attendance';
import { DashboardTile } from '@/features/dashboard';
import { refreshAll } from '@/platform/query';
import { useCan } from '@/platform/session';
import { t } from '@/text';
import { Group } from '@/ui/group';
import { Screen } from '@/ui/screen';

import { Greeting } from './greeting';

/** Home's sections, and the rows of its last group, are one line each. */
export function HomeScreen() {
  const overseesCompany = useCan('overseeCompany');

  return (
    <Screen title={t('shell.home')} back={false} onRefresh={refreshAll}>
      <Greeting />
      <CheckInCard />
      {overseesCompany && <DashboardTile />}
      <Group inset={68}>
        <HistoryRow />
      </Group>
    </Screen>
  );
}
