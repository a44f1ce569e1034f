import type { Conversation } from '@allone/domain/chat';

import { api } from '@/platform/api';
import { showFailure } from '@/ui/overlay/show-failure';

import { chat } from './session';

export function changeSettings(id: string, body: Partial<Pick<Conversation, 'pinned' | 'muted'>>) {
  api('PATCH /conversations/:id/settings', { params: { id }, body })
    .then(() => chat().refresh(id))
    .catch(showFailure);
}
