import { MAX_MESSAGE_LENGTH } from '@allone/domain/chat';

import { t } from '@/text';

export function lengthProblem(text: string): string | null {
  const { length } = text.trim();
  if (length <= MAX_MESSAGE_LENGTH) return null;
  return t('chat.tooLong', {
    length: length.toLocaleString('en'),
    limit: MAX_MESSAGE_LENGTH.toLocaleString('en'),
  });
}
