import { receiptsOf, type Member, type Message } from '@allone/domain/chat';

import { PersonRow } from '@/features/staff';
import { t } from '@/text';
import { List } from '@/ui/list';
import { Loaded } from '@/ui/loaded';
import { Sheet } from '@/ui/overlay/sheet';
import { Tag } from '@/ui/tag';

import { useMembers } from '../../use-members';

export function ReceiptsSheet({ message, onClose }: { message: Message; onClose: () => void }) {
  const members = useMembers(message.conversationId);
  const { read, unread } = receiptsOf(message, members.data ?? []);
  const title = members.data
    ? t('chat.readBy', { read: read.length, total: read.length + unread.length })
    : t('chat.whoRead');
  const tagOf = (member: Member) =>
    read.includes(member) ? (
      <Tag tone="brand" label={t('chat.read')} />
    ) : (
      <Tag label={t('chat.notReadYet')} />
    );

  return (
    <Sheet open title={title} onClose={onClose} scroll={false}>
      <Loaded query={members}>
        {() => (
          <List
            items={[...read, ...unread]}
            keyOf={(member) => member.id}
            renderItem={(member) => (
              <PersonRow
                person={member}
                subtitle={reactionsOf(member, message)}
                trailing={tagOf(member)}
              />
            )}
            inset={68}
            rowHeight={64}
            focusable
          />
        )}
      </Loaded>
    </Sheet>
  );
}

function reactionsOf({ id }: Member, { reactions }: Message) {
  return reactions.flatMap(({ emoji, userIds }) => (userIds.includes(id) ? emoji : [])).join(' ');
}
