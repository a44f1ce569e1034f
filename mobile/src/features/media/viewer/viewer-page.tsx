import { ActivityIndicator } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { YStack } from '@/ui/stack';

import { Picture } from '../media-image';
import { useMedia } from '../use-media-source';

interface ViewerPageProps {
  url: string;
  label: string;
  index: number;
  current: boolean;
  position: SharedValue<number>;
  width: number;
  effect: 'slide' | 'turn';
}

export function ViewerPage(props: ViewerPageProps) {
  const { url, label, index, current, position, width, effect } = props;
  const { source, failed, retry } = useMedia(url, 'full');

  const motion = useAnimatedStyle(() => {
    const offset = index - position.get();
    if (effect === 'slide') return { transform: [{ translateX: offset * width }] };
    // The pages lie in a pile, and the top one swings about the spine.
    return {
      opacity: Math.abs(offset) < 1 ? 1 : 0,
      transform: [{ perspective: width * 4 }, { rotateY: `${Math.min(0, offset) * 90}deg` }],
    };
  });

  // Without it, a white page that swings over another has no edge.
  const shade = useAnimatedStyle(() => ({
    opacity: effect === 'turn' ? Math.max(0, position.get() - index) * 0.3 : 0,
  }));

  return (
    <Animated.View
      aria-hidden={!current}
      style={[
        {
          position: 'absolute',
          inset: 0,
          transformOrigin: 'left',
          pointerEvents: current ? 'auto' : 'none',
        },
        motion,
      ]}
    >
      <YStack flex={1} justifyContent="center" backgroundColor="$page">
        {source && <Picture uri={source.uri} label={label} fit="contain" />}
        {!source && !failed && <ActivityIndicator aria-label={t('common.loading')} />}
        {failed && (
          <EmptyState
            message={t('media.downloadFailed')}
            action={current ? { label: t('common.retry'), onPress: retry } : undefined}
          />
        )}
      </YStack>
      <Animated.View
        style={[
          { position: 'absolute', inset: 0, backgroundColor: 'black', pointerEvents: 'none' },
          shade,
        ]}
      />
    </Animated.View>
  );
}
