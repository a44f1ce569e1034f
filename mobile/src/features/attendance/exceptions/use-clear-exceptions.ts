import { uniq } from 'es-toolkit';

import { useApiMutation } from '@/platform/query';
import { t } from '@/text';
import { askText, confirm } from '@/ui/overlay/ask';
import { showFailure } from '@/ui/overlay/show-failure';
import { toast } from '@/ui/overlay/toast';

export function useClearExceptions(onDone?: (failedIds: string[]) => void) {
  const request = useApiMutation('POST /attendance/exceptions/clear', {
    stale: ['/attendance'],
    onError: showFailure,
    onSuccess: ({ done, failed }) => {
      onDone?.(failed.map(({ id }) => id));
      if (failed.length === 0)
        return void toast.success(t('attendance.exceptions.cleared', { count: done }));
      void confirm({
        title: t('attendance.exceptions.failed', { count: failed.length, done }),
        message: uniq(failed.map(({ message }) => message)).join('\n'),
        confirmLabel: t('common.ok'),
        cancelLabel: null,
      });
    },
  });

  async function clear(recordIds: string[], how: 'as_is' | 'shift_end') {
    const note = await askText({
      title: t(`attendance.exceptions.${how}.question`, { count: recordIds.length }),
      message: t(`attendance.exceptions.${how}.help`),
      label: t('attendance.note'),
      confirmLabel: t(`attendance.exceptions.${how}.confirm`),
      optional: true,
      maxLength: 500,
    });
    if (note !== null) request.mutate({ body: { recordIds, how, note } });
  }

  return { clear, busy: request.isPending };
}
