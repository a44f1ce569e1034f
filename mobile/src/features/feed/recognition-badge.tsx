import type { Person } from '@allone/domain/staff';
import Award from 'lucide-react-native/icons/award';

import { nameOf, PersonAvatar } from '@/features/staff';
import { t } from '@/text';
import { Icon } from '@/ui/icon';
import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';

export function RecognitionBadge({ honoree, title }: { honoree: Person; title: string }) {
  return (
    <XStack
      alignItems="center"
      gap="$md"
      padding="$md"
      borderRadius="$md"
      backgroundColor="$warningSoft"
    >
      <PersonAvatar person={honoree} size={56} />
      <YStack flex={1}>
        <Text variant="caption" weight="medium" tone="warning">
          {t('feed.recognition')}
        </Text>
        <Text weight="bold">{title}</Text>
        <Text variant="detail">{nameOf(honoree)}</Text>
      </YStack>
      <Icon icon={Award} size={36} color="warning" />
    </XStack>
  );
}
