import type { Dashboard } from '@allone/domain/dashboard';
import Radio from 'lucide-react-native/icons/radio';

import { Requires } from '@/features/accounts';
import { formatDate, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { Group } from '@/ui/group';
import { Loaded } from '@/ui/loaded';
import { ProgressBar } from '@/ui/progress-bar';
import { Screen } from '@/ui/screen';
import { XStack, YStack } from '@/ui/stack';
import { StatGrid, StatTile } from '@/ui/stat-tile';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';

import { useLiveDashboard } from './use-live-dashboard';

export function DashboardScreen() {
  return (
    <Requires ability="overseeCompany">
      <LiveDashboard />
    </Requires>
  );
}

function LiveDashboard() {
  const { query, live } = useLiveDashboard();
  return (
    <Screen title={t('dashboard.title')} onRefresh={query.refetch}>
      <Loaded query={query}>
        {(figures) => (
          <>
            <Freshness figures={figures} live={live} />
            <AttendanceFigures {...figures.attendance} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Freshness({ figures: { date, asOf }, live }: { figures: Dashboard; live: boolean }) {
  const { today, time, dateTime } = useCompanyTime();
  const when = date === today ? time(asOf) : dateTime(asOf, 'short');
  return (
    <XStack alignItems="center" gap="$md" paddingHorizontal="$lg" paddingTop="$sm">
      <Text variant="heading" flex={1}>
        {formatDate(date, 'long')}
      </Text>
      {live ? (
        <Tag tone="brand" icon={Radio} label={t('dashboard.live')} />
      ) : (
        <Tag tone="warning" label={t('dashboard.asOf', { time: when })} />
      )}
    </XStack>
  );
}

function AttendanceFigures({ headcount, present, late }: Dashboard['attendance']) {
  return (
    <Group title={t('dashboard.attendanceToday')} inset={0}>
      <StatGrid>
        <StatTile
          tone="brand"
          label={t('dashboard.present')}
          value={present}
          detail={t('dashboard.ofHeadcount', { count: headcount })}
        />
        <StatTile
          tone={late > 0 ? 'warning' : undefined}
          label={t('dashboard.late')}
          value={late}
          detail={t('dashboard.ofThosePresent')}
        />
      </StatGrid>
      <YStack padding="$lg">
        <ProgressBar label={t('dashboard.present')} value={present / Math.max(headcount, 1)} />
      </YStack>
    </Group>
  );
}
