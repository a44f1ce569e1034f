import type { Conversation } from '@allone/domain/chat';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';

import { t } from '@/text';
import { Hairline } from '@/ui/hairline';
import { Icon } from '@/ui/icon';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { TOUCH_TARGET } from '@/ui/theme/metrics';

export function AnnouncementBar({
  conversation: { id, announcement },
}: {
  conversation: Conversation;
}) {
  if (!announcement) return <Hairline />;
  return (
    <Pressable
      label={t('chat.said', { name: t('chat.announcement'), text: announcement })}
      onPress={() => router.push(`/chat/${id}/details`)}
      flexDirection="row"
      alignItems="center"
      gap="$sm"
      minHeight={TOUCH_TARGET}
      paddingHorizontal="$lg"
      paddingVertical="$xs"
      backgroundColor="$brandSoft"
    >
      <Icon icon={Megaphone} size={18} color="brand" />
      <Text variant="detail" flex={1} numberOfLines={2}>
        {announcement}
      </Text>
    </Pressable>
  );
}
