import type { TaskChange, TimelineEntry } from '@allone/domain/tasks';

import { CommentRow, Thread } from '@/features/comments';
import { nameOf } from '@/features/staff';
import { useApiList, withData } from '@/platform/query';
import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { Group } from '@/ui/group';
import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { typeScale } from '@/ui/theme/metrics';
import { useTextScale } from '@/ui/use-text-scale';

import { describeDue, moveName } from '../wording';

type ChangeEntry = Extract<TimelineEntry, { type: 'change' }>;

export function Timeline({ taskId: id, isStored }: { taskId: string; isStored: boolean }) {
  const entries = useApiList(
    'GET /tasks/:id/timeline',
    { params: { id } },
    { enabled: isStored, alsoStaleOn: [`/comments/${id}`] },
  );
  return (
    <Group title={t('tasks.activity')}>
      <Thread
        parentId={id}
        entries={isStored ? entries : withData(entries, [])}
        renderEntry={(entry) =>
          entry.type === 'comment' ? <CommentRow comment={entry} /> : <ChangeRow entry={entry} />
        }
      />
    </Group>
  );
}

function ChangeRow({ entry }: { entry: ChangeEntry }) {
  const { dateTime } = useCompanyTime();
  const name = entry.author ? nameOf(entry.author) : t('common.appName');
  const firstLine = typeScale.detail.lineHeight * useTextScale();
  const what = entry.changes.map((change) => describe(change, entry)).join(', ');
  return (
    <XStack gap="$md" paddingHorizontal="$lg" paddingVertical={6}>
      <YStack width={32} height={firstLine} alignItems="center" justifyContent="center">
        <YStack width={6} height={6} borderRadius="$full" backgroundColor="$disabled" />
      </YStack>
      <Text flex={1} variant="detail" tone="secondary">
        {t('tasks.timeline.line', { name, what })} · {dateTime(entry.createdAt, 'short')}
      </Text>
    </XStack>
  );
}

function describe(change: TaskChange, { assignee }: ChangeEntry): string {
  switch (change.kind) {
    case 'status':
      return t(`tasks.timeline.moves.${moveName(change.from, change.status)}`);
    case 'title':
      return t('tasks.timeline.title', { title: change.title });
    case 'assignee':
      return t('tasks.timeline.assignee', { name: assignee ? nameOf(assignee) : '' });
    case 'due':
      if (!change.dueDate) return t('tasks.timeline.noDue');
      return t('tasks.timeline.due', { due: describeDue(change) });
    case 'priority':
      return t('tasks.timeline.priority', { priority: t(`tasks.priorities.${change.priority}`) });
    case 'repeat':
      if (!change.repeat) return t('tasks.timeline.noRepeat');
      return t('tasks.timeline.repeat', { repeat: t(`tasks.repeats.${change.repeat}`) });
    case 'progress':
      return t('tasks.timeline.progress', { progress: change.progress });
    case 'tick':
      return t(`tasks.timeline.${change.done ? 'ticked' : 'unticked'}`, { text: change.text });
    case 'attach':
    case 'detach':
      return t(`tasks.timeline.${change.kind}`, { name: change.name });
    default:
      return t(`tasks.timeline.${change.kind}`);
  }
}
