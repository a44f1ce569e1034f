import type { Dashboard } from '@allone/domain/dashboard';
import { router } from 'expo-router';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import { Fragment } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Requires } from '@/features/accounts';
import { refreshAll } from '@/platform/query';
import { t } from '@/text';
import { AfterFirstFrame } from '@/ui/deferred';
import { EmptyState } from '@/ui/empty-state';
import { HAIRLINE } from '@/ui/hairline';
import { HeaderBar } from '@/ui/header-bar';
import { NotLoaded } from '@/ui/loaded';
import { Screen } from '@/ui/screen';
import { XStack, YStack } from '@/ui/stack';
import { useIsWide } from '@/ui/use-is-wide';

import { FilterBar } from './filters/filter-bar';
import { formatCount } from './formats';
import { Freshness } from './freshness';
import { drillDownOf } from './lists/drill-down';
import type { ListName } from './lists/names';
import { Overview } from './overview';
import { useLiveDashboard } from './use-live-dashboard';
import { useView } from './use-view';

export function DashboardScreen() {
  return (
    <Requires ability="overseeCompany">
      <LiveDashboard />
    </Requires>
  );
}

function LiveDashboard() {
  const view = useView();
  const { query, live } = useLiveDashboard(view.filter);
  const wide = useIsWide();
  const figures = query.data;

  if (query.error?.status === 400)
    return <RefusedFilter reason={Object.values(query.error.fields).join('. ')} />;
  if (!figures) {
    return (
      <Screen title={t('dashboard.title')}>
        <NotLoaded query={query} />
      </Screen>
    );
  }

  const toolbar = (
    <AfterFirstFrame>
      <Freshness figures={figures} live={live} />
      <FilterBar view={view} />
    </AfterFirstFrame>
  );
  const drillDown = view.list && openDrillDown(view.list, figures);
  if (drillDown && !wide) {
    return (
      <Screen title={drillDown.title} back="/dashboard" toolbar={toolbar} scroll={false}>
        {drillDown.list}
      </Screen>
    );
  }

  return (
    <XStack flex={1}>
      <YStack flex={1}>
        <Screen title={t('dashboard.title')} width="full" toolbar={toolbar} onRefresh={refreshAll}>
          <Overview figures={figures} view={view} />
        </Screen>
      </YStack>
      {drillDown && <SidePane {...drillDown} />}
    </XStack>
  );
}

function openDrillDown(name: ListName, figures: Dashboard) {
  const { title, count, list } = drillDownOf(name, figures);
  return {
    title: `${title} (${formatCount(count)})`,
    list: <Fragment key={name}>{list}</Fragment>,
  };
}

function SidePane({ title, list }: ReturnType<typeof openDrillDown>) {
  const insets = useSafeAreaInsets();
  return (
    <YStack
      role="complementary"
      aria-label={title}
      width="32%"
      minWidth={320}
      maxWidth={440}
      paddingTop={insets.top}
      paddingBottom={insets.bottom}
      borderLeftWidth={HAIRLINE}
      borderColor="$hairline"
      backgroundColor="$page"
    >
      <HeaderBar title={title} />
      {list}
    </YStack>
  );
}

/** A shared address may name a site or department that has since been removed. */
function RefusedFilter({ reason }: { reason: string }) {
  const showAll = { label: t('dashboard.showAll'), onPress: () => router.replace('/dashboard') };
  return (
    <Screen title={t('dashboard.title')}>
      <EmptyState
        icon={FunnelX}
        title={t('dashboard.badFilter')}
        message={reason}
        action={showAll}
      />
    </Screen>
  );
}
