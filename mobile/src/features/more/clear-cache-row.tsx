import Eraser from 'lucide-react-native/icons/eraser';

import { forgetMessages } from '@/features/chat';
import { forgetCachedMedia } from '@/features/media';
import { queryClient } from '@/platform/query';
import { t } from '@/text';
import { confirm } from '@/ui/overlay/ask';
import { toast } from '@/ui/overlay/toast';
import { Row } from '@/ui/row';

/** Removes only what the server can give again: never the outbox, drafts or kept books. */
async function askToClear() {
  const question = { title: t('more.cache.question'), message: t('more.cache.help') };
  if (!(await confirm({ ...question, confirmLabel: t('more.cache.confirm') }))) return;
  forgetMessages();
  forgetCachedMedia();
  void queryClient.resetQueries();
  toast.success(t('more.cache.cleared'));
}

export function ClearCacheRow() {
  return <Row icon={Eraser} tone="neutral" title={t('more.cache.clear')} onPress={askToClear} />;
}
