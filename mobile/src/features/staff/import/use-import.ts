import type { ImportReport } from '@allone/domain/staff';

import { pickFiles } from '@/features/media';
import { isTemporary } from '@/platform/api';
import { useApiMutation } from '@/platform/query';
import { t } from '@/text';
import { goBack } from '@/ui/go-back';
import { toast } from '@/ui/overlay/toast';

/** How much of the bar the upload fills. The rest is the server's work. */
const UPLOAD_SHARE = 0.7;

export const describeOutcome = ({ counts }: ImportReport) => t('staff.import.outcome', counts);

/** The file goes up twice, for the preview and for the import, so the server keeps nothing between. */
export function useImport() {
  const check = useApiMutation('POST /users/import');
  const save = useApiMutation('POST /users/import', {
    stale: ['/users', '/departments'],
    onSuccess(report) {
      if (report.slips.length > 0) return;
      toast.success(describeOutcome(report));
      goBack('/users');
    },
  });
  const checked = check.variables;
  const running = [check, save].find(({ isPending }) => isPending);
  const work = running === check ? 'checking' : 'saving';
  // Without an answer, the import may well have gone through.
  const saveError = isTemporary(save.error) ? t('staff.import.unanswered') : save.error?.message;

  return {
    fileName: checked?.file.name ?? '',
    preview: check.data,
    imported: save.data,
    progress:
      running &&
      ({
        stage: running.progress < 1 ? 'sending' : work,
        value: running.progress * UPLOAD_SHARE,
      } as const),
    error: check.error?.message ?? saveError,
    retry: checked && isTemporary(check.error) ? () => check.mutate(checked) : undefined,
    save: () => checked && save.mutate({ file: checked.file }),
    choose: async () => {
      const [picked] = await pickFiles();
      if (!picked) return;
      save.reset();
      check.mutate({ file: picked.file, query: { dryRun: true } });
    },
  };
}
