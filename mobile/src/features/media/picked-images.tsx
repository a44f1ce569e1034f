import X from 'lucide-react-native/icons/x';

import type { PickedImage } from '@/platform/device/files/types';
import { t } from '@/text';
import { Icon } from '@/ui/icon';
import { Pressable } from '@/ui/pressable';
import { XStack, YStack } from '@/ui/stack';
import { TOUCH_TARGET } from '@/ui/theme/metrics';

import { Picture } from './media-image';

const SIDE = 68;

interface PickedImagesProps {
  images: PickedImage[];
  onChange: (images: PickedImage[]) => void;
}

/** Previews of images that are about to be sent, each of which can be taken out again. */
export function PickedImages({ images, onChange }: PickedImagesProps) {
  return (
    <XStack flexWrap="wrap" gap="$sm">
      {images.map((image) => (
        <YStack key={image.uri} width={SIDE} height={SIDE} borderRadius="$sm" overflow="hidden">
          <Picture uri={image.uri} label={image.file.name} fit="cover" />
          <Pressable
            label={t('media.remove', { name: image.file.name })}
            onPress={() => onChange(images.filter((other) => other !== image))}
            alignSelf="flex-end"
            alignItems="flex-end"
            width={TOUCH_TARGET}
            height={TOUCH_TARGET}
            padding={2}
          >
            <YStack padding={3} borderRadius="$full" backgroundColor="$toast">
              <Icon icon={X} size={14} color="white" />
            </YStack>
          </Pressable>
        </YStack>
      ))}
    </XStack>
  );
}
