import type { Message } from '@allone/domain/chat';

import { useAccount } from '@/platform/session';
import { t } from '@/text';
import { Pressable } from '@/ui/pressable';
import { XStack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { TOUCH_TARGET } from '@/ui/theme/metrics';

import { toggleReaction } from '../message-actions';

export function Reactions({ message, isOwn }: { message: Message; isOwn: boolean }) {
  const userId = useAccount().user.id;
  if (message.reactions.length === 0) return null;

  return (
    <XStack
      flexWrap="wrap"
      gap="$xs"
      marginTop={2}
      maxWidth="100%"
      justifyContent={isOwn ? 'flex-end' : 'flex-start'}
    >
      {message.reactions.map(({ emoji, userIds }) => {
        const isMine = userIds.includes(userId);
        return (
          <Pressable
            key={emoji}
            role="checkbox"
            checked={isMine}
            onPress={() => toggleReaction(message, emoji, userId)}
            // From inside the border.
            reach={9}
            minWidth={TOUCH_TARGET}
            minHeight={28}
            justifyContent="center"
            paddingHorizontal="$sm"
            borderRadius="$full"
            borderWidth={1}
            borderColor={isMine ? '$brand' : '$hairline'}
            backgroundColor={isMine ? '$brandSoft' : '$surface'}
          >
            <Text variant="detail">{t('chat.reaction', { emoji, count: userIds.length })}</Text>
          </Pressable>
        );
      })}
    </XStack>
  );
}
