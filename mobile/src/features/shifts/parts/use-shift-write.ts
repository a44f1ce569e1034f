import { useApiMutation } from '@/platform/query';
import { showFailure } from '@/ui/overlay/show-failure';
import { toast } from '@/ui/overlay/toast';

type WriteRoute = Parameters<typeof useApiMutation>[0];

/** What any change to shifts can outdate. */
const SHIFT_PATHS = ['/shifts', '/approvals'];

/** For a form, which shows a refusal by itself. */
export function useShiftSave<Name extends WriteRoute>(route: Name) {
  return useApiMutation(route, { stale: SHIFT_PATHS });
}

/** For a button: the server's refusal, such as "Shift full", comes as a toast. */
export function useShiftWrite<Name extends WriteRoute>(route: Name, successMessage?: string) {
  return useApiMutation(route, {
    stale: SHIFT_PATHS,
    onSuccess: () => successMessage && toast.success(successMessage),
    onError: showFailure,
  });
}
