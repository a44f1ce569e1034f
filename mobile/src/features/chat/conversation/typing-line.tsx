import { SECOND } from '@allone/domain/calendar';
import { useEffect, useState } from 'react';

import { useServerEvent } from '@/platform/socket';
import { t } from '@/text';
import { YStack } from '@/ui/stack';
import { Text } from '@/ui/text';

const SHOWN_FOR = 5 * SECOND;

/** Keeps its height while nobody types, so that the messages do not jump. */
export function TypingLine({ conversationId }: { conversationId: string }) {
  const [typist, setTypist] = useState<{ userId: string; name: string } | null>(null);

  useServerEvent('message:typing', (typing) => {
    if (typing.conversationId === conversationId) setTypist(typing);
  });
  useServerEvent('message:new', ({ senderId }) => {
    if (senderId === typist?.userId) setTypist(null);
  });
  useEffect(() => {
    const timer = setTimeout(() => setTypist(null), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [typist]);

  return (
    <YStack minHeight={18} paddingHorizontal="$md">
      {typist && (
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {t('chat.typing', { name: typist.name })}
        </Text>
      )}
    </YStack>
  );
}
