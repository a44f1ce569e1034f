import type { Conversation } from '@allone/domain/chat';

import { t } from '@/text';
import { List } from '@/ui/list';
import { NotLoaded } from '@/ui/loaded';
import { Screen } from '@/ui/screen';

import { useMembers } from '../use-members';
import { WithConversation } from '../with-conversation';
import { DetailsHeader } from './details-header';
import { MemberRow } from './member-row';

export function DetailsScreen() {
  return (
    <WithConversation>{(conversation) => <Details conversation={conversation} />}</WithConversation>
  );
}

function Details({ conversation }: { conversation: Conversation }) {
  const members = useMembers(conversation.id);
  const isOwner = ({ id }: { id: string }) => Number(id === conversation.ownerId);
  const ownerFirst = [...(members.data ?? [])].sort((a, b) => isOwner(b) - isOwner(a));

  return (
    <Screen title={t('chat.details')} back={`/chat/${conversation.id}`} scroll={false}>
      <List
        items={ownerFirst}
        keyOf={(member) => member.id}
        renderItem={(member) => <MemberRow conversation={conversation} member={member} />}
        header={<DetailsHeader conversation={conversation} members={ownerFirst} />}
        empty={<NotLoaded query={members} />}
        inset={68}
        rowHeight={64}
      />
    </Screen>
  );
}
