import Newspaper from 'lucide-react-native/icons/newspaper';

import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

export function FeedScreen() {
  return (
    <Screen title={t('shell.feed')} back={false}>
      <EmptyState icon={Newspaper} title={t('feed.empty')} />
    </Screen>
  );
}
