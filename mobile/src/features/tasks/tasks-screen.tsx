import type { TaskFilter } from '@allone/domain/tasks';
import { router, useLocalSearchParams } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Plus from 'lucide-react-native/icons/plus';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { useApiQuery } from '@/platform/query';
import { useCan } from '@/platform/session';
import { useSearchText } from '@/platform/use-search-text';
import { t } from '@/text';
import { Badge } from '@/ui/badge';
import { AfterFirstFrame } from '@/ui/deferred';
import { EmptyState } from '@/ui/empty-state';
import { Group } from '@/ui/group';
import { HAIRLINE } from '@/ui/hairline';
import { PaneContext } from '@/ui/pane';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { ScreenBanner } from '@/ui/screen-banner';
import { SearchBar } from '@/ui/search-bar';
import { Segmented } from '@/ui/segmented';
import { XStack, YStack } from '@/ui/stack';
import { useContentWidth } from '@/ui/use-content-width';
import { useIsWide } from '@/ui/use-is-wide';

import { Board } from './board/board';
import { TaskPage } from './detail/task-page';
import { FilterBar } from './lists/filter-bar';
import { SidePane } from './lists/open-task';
import { TaskCalendar } from './lists/task-calendar';
import { TaskList } from './lists/task-list';
import { filterOf, noFilters, useView, views } from './lists/view-store';
import { RefusedNotice } from './refused-notice';

const newTask = () => router.push('/tasks/new');

/** On a wide screen a task opens beside the view, so that the board keeps its width until then. */
export function TasksScreen() {
  const { task: id } = useLocalSearchParams<{ task?: string }>();
  const wide = useIsWide();
  const open = (task?: string) => router.setParams({ task });

  return (
    <XStack flex={1}>
      <SidePane value={wide ? { id, open } : null}>
        <PaneContext value={{ detailOpen: wide && !!id }}>
          <TaskViews />
        </PaneContext>
      </SidePane>
      {wide && id && (
        <YStack width="45%" maxWidth={560} borderLeftWidth={HAIRLINE} borderColor="$hairline">
          <ScreenBanner value={null}>
            <TaskPage key={id} id={id} onClose={() => open(undefined)} />
          </ScreenBanner>
        </YStack>
      )}
    </XStack>
  );
}

function TaskViews() {
  const state = useView();
  const [typed, setTyped] = useState('');
  const filter = { ...filterOf(state), q: useSearchText(typed) || undefined };
  const workload = {
    label: t('tasks.workload.title'),
    icon: Users,
    onPress: () => router.push('/tasks/workload'),
  };
  const add = { label: t('tasks.new'), icon: Plus, onPress: newTask };

  function clearFilters() {
    useView.setState(noFilters);
    setTyped('');
  }

  const toolbarWidth = useContentWidth('regular');
  const toolbar = (
    <YStack width="100%" maxWidth={toolbarWidth} alignSelf="center">
      <Segmented
        label={t('tasks.view')}
        options={views.map((value) => ({ value, label: t(`tasks.views.${value}`) }))}
        value={state.view}
        onChange={(view) => useView.setState({ view })}
      />
      <SearchBar value={typed} onChange={setTyped} placeholder={t('tasks.search')} />
      <FilterBar />
      <RefusedNotice />
    </YStack>
  );

  return (
    <Screen
      title={t('shell.tasks')}
      back={false}
      actions={useCan('leadTeam') ? [workload, add] : [add]}
      toolbar={<AfterFirstFrame>{toolbar}</AfterFirstFrame>}
      scroll={false}
      width={state.view === 'board' ? 'full' : 'regular'}
    >
      {state.view === 'board' && (
        <AfterFirstFrame>
          <Board filter={filter} />
        </AfterFirstFrame>
      )}
      {state.view === 'calendar' && <TaskCalendar filter={filter} />}
      {filter.view && (
        <TaskList
          key={filter.view}
          filter={filter}
          header={<ReviewRow />}
          empty={<NoTasks filter={filter} onClearFilters={clearFilters} />}
        />
      )}
    </Screen>
  );
}

function ReviewRow() {
  const count = useApiQuery('GET /tasks/counts').data?.toReview ?? 0;
  if (count === 0) return null;
  return (
    <YStack paddingBottom="$sm">
      <Group>
        <Row
          icon={ClipboardCheck}
          tone="warning"
          title={t('tasks.review.title')}
          label={`${t('tasks.review.title')}: ${count}`}
          trailing={<Badge count={count} />}
          onPress={() => router.push('/tasks/review')}
        />
      </Group>
    </YStack>
  );
}

function NoTasks({ filter, onClearFilters }: { filter: TaskFilter; onClearFilters: () => void }) {
  const { view, ...narrowing } = filter;
  return Object.values(narrowing).some(Boolean) ? (
    <EmptyState
      title={t('tasks.noMatches')}
      action={{ label: t('tasks.clearFilters'), onPress: onClearFilters }}
    />
  ) : (
    <EmptyState
      icon={SquareCheck}
      title={t('tasks.empty')}
      action={{ label: t('tasks.new'), onPress: newTask }}
    />
  );
}
