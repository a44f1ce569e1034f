import type { Conversation, Message } from '@allone/domain/chat';
import { matchesQuery } from '@allone/domain/search';
import { useState } from 'react';

import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { confirm } from '@/ui/overlay/ask';
import { Sheet } from '@/ui/overlay/sheet';
import { showFailure } from '@/ui/overlay/show-failure';
import { toast } from '@/ui/overlay/toast';
import { Row } from '@/ui/row';
import { SearchBar } from '@/ui/search-bar';

import { ConversationAvatar } from '../../conversation-avatar';
import { queueMessage } from '../../message-queue';
import { useChat } from '../../store';
import { inListOrder } from '../../sync/state';
import { titleOf } from '../../wording';

export function ForwardSheet({ message, onClose }: { message: Message; onClose: () => void }) {
  const [search, setSearch] = useState('');
  const conversations = useChat((state) => state.conversations) ?? {};
  const targets = inListOrder(conversations).filter((one) => matchesQuery(titleOf(one), search));

  async function forwardTo(target: Conversation) {
    const title = t('chat.forwardQuestion', { title: titleOf(target) });
    if (!(await confirm({ title, confirmLabel: t('chat.forward') }))) return;
    await queueMessage({ conversationId: target.id, forwardOfId: message.id });
    onClose();
    toast.success(t('chat.forwarded'));
  }

  return (
    <Sheet open title={t('chat.forwardTo')} onClose={onClose} scroll={false}>
      <SearchBar value={search} onChange={setSearch} />
      <List
        items={targets}
        keyOf={(target) => target.id}
        renderItem={(target) => (
          <Row
            title={titleOf(target)}
            lines={1}
            leading={<ConversationAvatar conversation={target} />}
            onPress={() => void forwardTo(target).catch(showFailure)}
          />
        )}
        empty={<EmptyState message={t('common.noMatches')} />}
        inset={68}
        rowHeight={64}
      />
    </Sheet>
  );
}
