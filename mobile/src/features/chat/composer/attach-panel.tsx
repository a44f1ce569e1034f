import Camera from 'lucide-react-native/icons/camera';
import Folder from 'lucide-react-native/icons/folder';
import ImageIcon from 'lucide-react-native/icons/image';

import { t } from '@/text';
import { Icon } from '@/ui/icon';
import { Pressable } from '@/ui/pressable';
import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';

import type { Source } from './use-attachments';

const tiles = [
  { source: 'library', icon: ImageIcon, label: 'chat.photos' },
  { source: 'camera', icon: Camera, label: 'chat.camera' },
  { source: 'file', icon: Folder, label: 'chat.file' },
] as const;

export function AttachPanel({ onPick }: { onPick: (source: Source) => void }) {
  return (
    <XStack gap="$lg" padding="$lg">
      {tiles.map(({ source, icon, label }) => (
        <Pressable
          key={source}
          onPress={() => onPick(source)}
          alignItems="center"
          gap="$xs"
          borderRadius="$lg"
        >
          <YStack
            width={64}
            height={64}
            alignItems="center"
            justifyContent="center"
            borderRadius="$lg"
            backgroundColor="$surface"
          >
            <Icon icon={icon} size={28} />
          </YStack>
          <Text variant="caption" tone="secondary">
            {t(label)}
          </Text>
        </Pressable>
      ))}
    </XStack>
  );
}
