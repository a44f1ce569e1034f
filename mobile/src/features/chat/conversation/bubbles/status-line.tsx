import { receiptsOf, type Message } from '@allone/domain/chat';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';

import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { dotted } from '@/text/dotted';
import { Icon, type Glyph } from '@/ui/icon';
import { Pressable } from '@/ui/pressable';
import { XStack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { useRoom } from '../room';

export function StatusLine({ message, isOwn }: { message: Message; isOwn: boolean }) {
  const { time } = useCompanyTime();
  const notes = dotted(
    message.isForwarded && t('chat.forwarded'),
    message.editedAt && t('chat.edited'),
    time(message.sentAt),
  );
  return (
    <XStack alignItems="center" flexWrap="wrap" gap="$sm" maxWidth="100%">
      <Text variant="caption" tone="secondary">
        {notes}
      </Text>
      {isOwn && <Ticks message={message} />}
    </XStack>
  );
}

function Ticks({ message }: { message: Message }) {
  const { isGroup, members, show } = useRoom();
  const receipts = members && receiptsOf(message, members);
  const read = (receipts?.read ?? message.readBy).length;

  if (read === 0) return <Status icon={Check} text={t('chat.sent')} />;
  if (!isGroup || !receipts) {
    return <Status icon={CheckCheck} tone="brand" text={t('chat.read')} />;
  }
  const text = t('chat.readBy', { read, total: read + receipts.unread.length });
  return (
    <Pressable onPress={() => show('receipts', message)} reach={14} borderRadius="$xs">
      <Status icon={CheckCheck} tone="brand" text={text} />
    </Pressable>
  );
}

interface StatusProps {
  icon: Glyph;
  text: string;
  tone?: 'secondary' | 'brand' | 'danger';
}

export function Status({ icon, text, tone = 'secondary' }: StatusProps) {
  return (
    <XStack alignItems="center" gap={3} flexShrink={1}>
      <Icon icon={icon} size={14} color={tone} />
      <Text variant="caption" tone={tone} flexShrink={1}>
        {text}
      </Text>
    </XStack>
  );
}
