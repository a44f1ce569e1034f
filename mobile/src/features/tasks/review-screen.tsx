import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';

import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

import { TaskList } from './lists/task-list';

export function ReviewScreen() {
  return (
    <Screen title={t('tasks.review.title')} back="/tasks" scroll={false}>
      <TaskList
        filter={{ view: 'review' }}
        empty={<EmptyState icon={ClipboardCheck} title={t('tasks.review.empty')} />}
      />
    </Screen>
  );
}
