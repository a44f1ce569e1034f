import { NOTE_LENGTH } from '@allone/domain/approvals';

import { t } from '@/text';
import { askText } from '@/ui/overlay/ask';

/** Confirms a rejection. It resolves to the reason, which may be empty, or to `null`. */
export function askWhyRejected(count = 1) {
  return askText({
    title: t('approvals.rejectQuestion', { count }),
    label: t('approvals.note'),
    confirmLabel: t('approvals.reject'),
    maxLength: NOTE_LENGTH,
    optional: true,
    danger: true,
  });
}
