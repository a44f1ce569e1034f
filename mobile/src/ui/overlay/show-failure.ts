import { messageOf } from '@/platform/api';

import { toast } from './toast';

/** For an action that has no form to show its error in. */
export function showFailure(error: unknown) {
  toast.error(messageOf(error));
}
