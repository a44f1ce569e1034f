import type { ApprovalRequest } from '@allone/domain/approvals';
import { useState } from 'react';

import { useApiMutation } from '@/platform/query';
import { t } from '@/text';
import { showFailure } from '@/ui/overlay/show-failure';
import { toast } from '@/ui/overlay/toast';

import { askWhyRejected } from './ask-why-rejected';

export interface Failure {
  id: string;
  name: string;
  message: string;
}

/** Decides one request or many, and keeps the reasons of those that could not be decided. */
export function useDecide(onDecided: (ids: string[]) => void) {
  const [failures, setFailures] = useState<Failure[]>([]);
  const mutation = useApiMutation('POST /approvals/decide', {
    stale: ['/approvals'],
    onError: showFailure,
  });

  async function decide(requests: ApprovalRequest[], approved: boolean) {
    const note = approved ? '' : await askWhyRejected(requests.length);
    if (note === null) return;
    const ids = requests.map(({ id }) => id);
    const nameOf = (id: string) => requests.find((request) => request.id === id)?.person.fullName;

    mutation.mutate(
      { body: { ids, approved, note } },
      {
        onSuccess({ done, failed }) {
          setFailures(failed.map(({ id, message }) => ({ id, message, name: nameOf(id) ?? '' })));
          if (done > 0)
            toast.success(
              t(approved ? 'approvals.approved' : 'approvals.rejected', { count: done }),
            );
          onDecided(ids);
        },
      },
    );
  }

  return { decide, busy: mutation.isPending, failures, dismissFailures: () => setFailures([]) };
}
