import { isOpen, type TaskDetail } from '@allone/domain/tasks';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { nameOf } from '@/features/staff';
import { t } from '@/text';
import { FieldRow } from '@/ui/form/field-row';
import { Group } from '@/ui/group';
import { confirm } from '@/ui/overlay/ask';
import { Row } from '@/ui/row';
import { TextButton } from '@/ui/text-button';

import { AssigneeRow } from '../assignee-row';
import { editTask } from '../sync/change-task';
import { DueText } from '../marks';

export function Particulars({ task }: { task: TaskDetail }) {
  const { source, repeat } = task;
  const manages = task.actions.includes('manage');

  async function stopRepeating() {
    const title = t('tasks.stopRepeatingQuestion');
    if (await confirm({ title, confirmLabel: t('tasks.stopRepeating') })) {
      await editTask(task, { repeat: null, ifRepeating: true });
    }
  }

  return (
    <Group>
      <AssigneeRow
        assignee={task.assignee}
        onChange={
          manages && isOpen(task.status)
            ? (assignee) => void editTask(task, { assigneeId: assignee.id }, assignee)
            : undefined
        }
      />
      <FieldRow label={t('tasks.due')}>
        <DueText task={task} flex={1} plainTone={task.dueDate ? 'neutral' : 'secondary'} />
      </FieldRow>
      <FieldRow label={t('tasks.priority')} value={t(`tasks.priorities.${task.priority}`)} />
      {repeat && (
        <FieldRow
          label={t('tasks.repeat')}
          value={t(`tasks.repeats.${repeat}`)}
          trailing={manages && <TextButton label={t('tasks.stop')} onPress={stopRepeating} />}
        />
      )}
      <FieldRow label={t('tasks.creator')} value={nameOf(task.creator)} />
      {source && (
        <Row
          icon={MessageCircle}
          title={t('tasks.fromChat')}
          onPress={() =>
            router.push(`/chat/${source.conversationId}?messageId=${source.messageId}`)
          }
        />
      )}
    </Group>
  );
}
