import { useAccount } from '@/platform/session';
import { t } from '@/text';
import { HAIRLINE } from '@/ui/hairline';
import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { useStamp } from '../use-stamp';
import { eventTextOf } from '../wording';
import { MessageRow } from './bubbles/message-row';
import { UnsentRow } from './bubbles/unsent-row';
import type { Entry } from './entries';

export function EntryRow({ entry }: { entry: Entry }) {
  const userId = useAccount().user.id;
  const stamp = useStamp();
  const eventText = entry.message && eventTextOf(entry.message, userId);

  return (
    <YStack>
      {entry.hasTimeMark && <CentredNote text={stamp.exact(entry.at)} />}
      {entry.isFirstUnread && <UnreadDivider />}
      {entry.unsent ? (
        <UnsentRow unsent={entry.unsent} />
      ) : eventText ? (
        <CentredNote text={eventText} />
      ) : (
        <MessageRow message={entry.message} />
      )}
    </YStack>
  );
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
  const rule = <YStack flex={1} height={HAIRLINE} backgroundColor="$brand" />;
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
