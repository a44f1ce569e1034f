import type { Notification } from '@allone/domain/notifications';
import Bell from 'lucide-react-native/icons/bell';

import { useMediaSource } from '@/features/media';
import { useStamp } from '@/platform/time';
import { t } from '@/text';
import { Avatar } from '@/ui/avatar';
import { IconTile } from '@/ui/icon';
import { Row } from '@/ui/row';
import { YStack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { wordsOf } from './wording';

export function NotificationRow(props: { notification: Notification; onPress: () => void }) {
  const { actor, createdAt, read } = props.notification;
  const { title, body } = wordsOf(props.notification);
  const source = useMediaSource(actor?.avatarUrl);
  const when = useStamp().brief(createdAt);

  return (
    <Row
      leading={actor ? <Avatar name={actor.fullName} source={source} /> : <IconTile icon={Bell} />}
      title={title}
      subtitle={body}
      lines={3}
      label={[!read && t('notifications.unread'), title, body, when].filter(Boolean).join(', ')}
      chevron={false}
      onPress={props.onPress}
      trailing={
        <YStack alignItems="flex-end" gap="$xs">
          <Text variant="caption" tone="secondary">
            {when}
          </Text>
          {!read && (
            <YStack width={10} height={10} borderRadius="$full" backgroundColor="$dangerFill" />
          )}
        </YStack>
      }
    />
  );
}
