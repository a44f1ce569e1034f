import type { Notification } from '@allone/domain/notifications';
import type { ParseKeys } from 'i18next';

import { formatDate } from '@/platform/time';
import { t } from '@/text';
import { dotted } from '@/text/dotted';

/** What happened, in the words of the feature that it happened in, and to what. */
export function wordsOf({ kind, actor, subject }: Notification) {
  // A newer server may send a kind that this app has no words for.
  const title: string = t(kind.replace('.', '.notifications.') as ParseKeys, {
    actor: actor?.fullName ?? t('common.appName'),
    defaultValue: t('notifications.unknownKind'),
  });
  if (!subject) return { title, body: t('notifications.gone') };
  const date = subject.date && formatDate(subject.date, 'weekday');
  return { title, body: dotted(subject.title, date) };
}
