import type { Workload } from '@allone/domain/tasks';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';

import { Requires } from '@/features/accounts';
import { PersonRow } from '@/features/staff';
import { useApiList } from '@/platform/query';
import { t } from '@/text';
import { dotted } from '@/text/dotted';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { Loaded } from '@/ui/loaded';
import { ProgressBar } from '@/ui/progress-bar';
import { Screen } from '@/ui/screen';
import { YStack } from '@/ui/stack';
import { Tag } from '@/ui/tag';

import { noFilters, useView } from './lists/view-store';

export function WorkloadScreen() {
  return (
    <Requires ability="leadTeam">
      <Screen title={t('tasks.workload.title')} back="/tasks" scroll={false}>
        <WorkloadList />
      </Screen>
    </Requires>
  );
}

function WorkloadList() {
  const team = useApiList('GET /tasks/workload');
  const most = Math.max(0, ...(team.data ?? []).map(({ open }) => open));
  return (
    <Loaded query={team}>
      {(items) => (
        <List
          items={items}
          keyOf={({ person }) => person.id}
          renderItem={(load) => <LoadRow load={load} most={most} />}
          paging={team}
          onRefresh={team.refetch}
          inset={68}
          rowHeight={76}
          empty={<EmptyState icon={Users} message={t('tasks.workload.empty')} />}
        />
      )}
    </Loaded>
  );
}

function LoadRow({ load, most }: { load: Workload; most: number }) {
  const { person, open, inReview, overdue } = load;
  const summary = dotted(
    t('tasks.workload.open', { count: open }),
    inReview > 0 && t('tasks.workload.inReview', { number: inReview }),
  );

  function showBoard() {
    useView.setState({ ...noFilters, view: 'board', assignee: person });
    router.dismissTo('/tasks');
  }

  return (
    <PersonRow
      person={person}
      subtitle={summary}
      trailing={
        <YStack minWidth={72} alignItems="flex-end">
          {overdue > 0 && (
            <Tag tone="danger" label={t('tasks.workload.overdue', { number: overdue })} />
          )}
        </YStack>
      }
      onPress={showBoard}
    >
      <YStack aria-hidden paddingVertical="$xs">
        <ProgressBar label={summary} value={open / most} tone="info" />
      </YStack>
    </PersonRow>
  );
}
