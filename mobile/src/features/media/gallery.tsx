import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/text';
import { IconButton } from '@/ui/icon-button';
import { Layer } from '@/ui/overlay/layer';
import { YStack } from '@/ui/stack';

import { ImagePager } from './viewer/lazy-image-pager';

interface GalleryProps {
  urls: readonly string[];
  /** The one that was pressed. */
  first: string;
  onClose: () => void;
}

/** Images over the whole screen. Mount it to open it. */
export function Gallery({ urls, first, onClose }: GalleryProps) {
  const { top, bottom } = useSafeAreaInsets();
  // By address, so that the same image stays while the list grows.
  const [shown, setShown] = useState(first);
  if (!useIsFocused()) return null;

  return (
    <Layer label={t('media.gallery')} onClose={onClose}>
      <YStack flex={1} backgroundColor="$page" paddingTop={top} paddingBottom={bottom}>
        <YStack paddingHorizontal="$xs">
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </YStack>
        <ImagePager
          effect="slide"
          urls={urls}
          index={Math.max(0, urls.indexOf(shown))}
          onIndexChange={(index) => setShown(urls[index] ?? first)}
          labelOf={(index) => t('media.imageOf', { number: index + 1, total: urls.length })}
        />
      </YStack>
    </Layer>
  );
}
