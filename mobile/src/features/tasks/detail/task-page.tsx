import { isOpen, type TaskDetail } from '@allone/domain/tasks';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { ScrollView } from 'react-native';

import { CommentComposer } from '@/features/comments';
import { createAccountStore } from '@/platform/session';
import { t } from '@/text';
import { Columns } from '@/ui/columns';
import { AboveKeyboard } from '@/ui/keyboard';
import { Loaded } from '@/ui/loaded';
import { mayAnimate } from '@/ui/motion';
import { Screen } from '@/ui/screen';
import { YStack } from '@/ui/stack';

import { Checklist } from '../checklist/checklist';
import { editTask } from '../sync/change-task';
import { useTask } from '../sync/use-tasks';
import { RefusedNotice } from '../refused-notice';
import { Attachments } from './attachments';
import { Particulars } from './particulars';
import { Summary } from './summary';
import { Timeline } from './timeline';

const useItemDrafts = createAccountStore<Partial<Record<string, string>>>('checklist-drafts', {});

/** A screen of its own, or with `onClose` a pane beside a list. */
export function TaskPage({ id, onClose }: { id: string; onClose?: () => void }) {
  const { query, isStored } = useTask(id);
  const scroller = useRef<ScrollView>(null);
  const isEditable = query.data && isOpen(query.data.status) && query.data.actions.length > 0;
  const actions = compact([
    isEditable && {
      label: t('common.edit'),
      icon: Pencil,
      onPress: () => router.push(`/tasks/${id}/edit`),
    },
    onClose && { label: t('common.close'), icon: X, onPress: onClose },
  ]);

  return (
    <Screen
      title={t('tasks.task')}
      back={onClose ? false : '/tasks'}
      actions={actions}
      toolbar={<RefusedNotice taskId={id} />}
      scroll={false}
      width="wide"
    >
      <Loaded query={query}>
        {(task) => (
          <AboveKeyboard>
            <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
              <YStack paddingBottom="$sm">
                <Columns
                  first={
                    <>
                      <Summary task={task} />
                      <Particulars task={task} />
                      <TaskChecklist task={task} />
                      <Attachments task={task} />
                    </>
                  }
                  second={<Timeline taskId={id} isStored={isStored} />}
                />
              </YStack>
            </ScrollView>
            <CommentComposer
              parent={{ parentType: 'task', parentId: id }}
              onQueued={() =>
                setTimeout(() => scroller.current?.scrollToEnd({ animated: mayAnimate() }))
              }
            />
          </AboveKeyboard>
        )}
      </Loaded>
    </Screen>
  );
}

function TaskChecklist({ task }: { task: TaskDetail }) {
  const mayWork = isOpen(task.status) && task.actions.includes('work');
  return (
    <Checklist
      items={task.checklist}
      onEdit={mayWork ? (edit) => void editTask(task, { checklistEdits: [edit] }) : undefined}
      typed={useItemDrafts((drafts) => drafts[task.id]) ?? ''}
      onType={(text) => useItemDrafts.setState({ [task.id]: text || undefined })}
    />
  );
}
