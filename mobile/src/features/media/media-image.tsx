import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ComponentProps } from 'react';

import { Icon } from '@/ui/icon';
import { YStack } from '@/ui/stack';

import type { MediaSize } from './links';
import { useMedia } from './use-media-source';

type MediaImageProps = ComponentProps<typeof YStack> & {
  url: string;
  /** What a screen reader says. Left out, the image is decoration. */
  label?: string;
  /** A thumbnail is at most 640 pixels a side. */
  size?: MediaSize;
  fit?: 'cover' | 'contain';
};

/** A stored image in a box, which the style props must give a size. */
export function MediaImage({
  url,
  label = '',
  size = 'thumbnail',
  fit = 'cover',
  ...box
}: MediaImageProps) {
  const { source, failed } = useMedia(url, size);
  return (
    <YStack
      alignItems="center"
      justifyContent="center"
      overflow="hidden"
      backgroundColor="$fill"
      {...box}
    >
      {source && <Picture uri={source.uri} label={label} fit={fit} />}
      {failed && <Icon icon={ImageOff} color="disabled" />}
    </YStack>
  );
}

/** Fills its parent with an image that is on the device. */
export function Picture(props: { uri: string; label: string; fit: 'cover' | 'contain' }) {
  return (
    <Image
      source={{ uri: props.uri }}
      accessible={props.label !== ''}
      // In a browser, the library drops `alt` once the image has loaded.
      accessibilityLabel={props.label}
      contentFit={props.fit}
      // A second copy on the disk would outlive sign-out.
      cachePolicy="memory"
      // Zooming in needs all of the pixels.
      allowDownscaling={props.fit === 'cover'}
      draggable={false}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
