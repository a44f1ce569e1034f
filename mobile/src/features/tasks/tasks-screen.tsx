import SquareCheck from 'lucide-react-native/icons/square-check';

import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

export function TasksScreen() {
  return (
    <Screen title={t('shell.tasks')} back={false}>
      <EmptyState icon={SquareCheck} title={t('tasks.empty')} />
    </Screen>
  );
}
