import type { Conversation } from '@allone/domain/chat';

import { api } from '@/platform/api';

import { chat } from './session';
import { showFailure } from './show-failure';

export function changeSettings(id: string, body: Partial<Pick<Conversation, 'pinned' | 'muted'>>) {
  api('PATCH /conversations/:id/settings', { params: { id }, body })
    .then(() => chat().refresh(id))
    .catch(showFailure);
}
