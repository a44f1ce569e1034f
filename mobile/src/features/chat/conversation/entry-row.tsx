import { useAccount } from '@/platform/session';
import { useStamp } from '@/platform/time';
import { t } from '@/text';
import { HAIRLINE } from '@/ui/hairline';
import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { eventTextOf } from '../wording';
import { MessageRow } from './bubbles/message-row';
import { UnsentRow } from './bubbles/unsent-row';
import type { Entry } from './entries';

export function EntryRow({ entry }: { entry: Entry }) {
  const userId = useAccount().user.id;
  const stamp = useStamp();

  switch (entry.kind) {
    case 'time':
      return <CentredNote text={stamp.exact(entry.at)} />;
    case 'unread':
      return <UnreadDivider />;
    case 'unsent':
      return <UnsentRow unsent={entry.unsent} />;
    case 'message': {
      const text = eventTextOf(entry.message, userId);
      return text ? <CentredNote text={text} /> : <MessageRow message={entry.message} />;
    }
  }
}

function CentredNote({ text }: { text: string }) {
  return (
    <Text
      variant="caption"
      tone="secondary"
      textAlign="center"
      paddingVertical="$sm"
      paddingHorizontal="$xl"
    >
      {text}
    </Text>
  );
}

function UnreadDivider() {
  const rule = <YStack flex={1} borderTopWidth={HAIRLINE} borderColor="$brand" />;
  return (
    <XStack alignItems="center" gap="$sm" padding="$md">
      {rule}
      <Text variant="caption" tone="brand">
        {t('chat.unreadDivider')}
      </Text>
      {rule}
    </XStack>
  );
}
