import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useArrowKeys } from '@/platform/device/arrow-keys';
import { t } from '@/text';
import { IconButton } from '@/ui/icon-button';
import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { TOUCH_TARGET } from '@/ui/theme/metrics';

import { usePageGestures } from './use-page-gestures';
import { ViewerPage } from './viewer-page';

export interface ImagePagerProps {
  urls: readonly string[];
  index: number;
  onIndexChange: (index: number) => void;
  /** Names one of them, as in "Page 3 of 12". */
  labelOf: (index: number) => string;
  effect: 'slide' | 'turn';
}

export default function ImagePager(props: ImagePagerProps) {
  const { urls, index, onIndexChange, labelOf, effect } = props;
  const [{ width, height }, setFrame] = useState({ width: 1, height: 1 });
  const pages = { index, count: urls.length, width, height, onIndexChange };
  const { gesture, position, scale, shiftX, shiftY, zoomed, toggleZoom } = usePageGestures(pages);
  const zoom = useAnimatedStyle(() => ({
    transform: [{ translateX: shiftX.get() }, { translateY: shiftY.get() }, { scale: scale.get() }],
  }));

  const has = (at: number) => urls[at] !== undefined;
  const step = (by: number) => has(index + by) && onIndexChange(index + by);
  useArrowKeys(step);

  return (
    // A browser has no such root above, and neither has a modal on Android.
    <GestureHandlerRootView style={{ flex: 1 }}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={{ flex: 1, overflow: 'hidden' }}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        >
          <Animated.View style={[{ flex: 1 }, zoom]}>
            {[index + 1, index, index - 1].filter(has).map((at) => (
              <ViewerPage
                key={at}
                url={urls[at] ?? ''}
                label={labelOf(at)}
                index={at}
                current={at === index}
                {...{ position, width, effect }}
              />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>

      <XStack alignItems="center" justifyContent="center" gap="$sm" padding="$xs">
        <YStack width={TOUCH_TARGET} />
        <IconButton
          icon={ChevronLeft}
          label={t('common.previous')}
          disabled={!has(index - 1)}
          onPress={() => step(-1)}
        />
        <Text variant="detail" aria-live="polite" textAlign="center" minWidth={120} flexShrink={1}>
          {labelOf(index)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('common.next')}
          disabled={!has(index + 1)}
          onPress={() => step(1)}
        />
        <IconButton
          icon={zoomed ? ZoomOut : ZoomIn}
          size={22}
          label={t(zoomed ? 'media.zoomOut' : 'media.zoomIn')}
          onPress={toggleZoom}
        />
      </XStack>
    </GestureHandlerRootView>
  );
}
