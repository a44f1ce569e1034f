import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { mayAnimate } from './motion';
import { XStack, YStack } from './stack';

export interface SwipeTrackProps {
  /** How far the row slides. */
  reach: number;
  /** What that uncovers. */
  renderBeside: (slideBack: () => void) => ReactNode;
  children: ReactNode;
}

export function SwipeTrack({ reach, renderBeside, children }: SwipeTrackProps) {
  const [scroller, setScroller] = useState<ScrollView | null>(null);
  const [width, setWidth] = useState<number>();

  return (
    <ScrollView
      ref={setScroller}
      horizontal
      snapToOffsets={[0, reach]}
      bounces={false}
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
      }
    >
      <YStack width={width} opacity={width ? 1 : 0}>
        {children}
      </YStack>
      <XStack aria-hidden flexGrow={1} opacity={width ? 1 : 0}>
        {renderBeside(() => scroller?.scrollTo({ x: 0, animated: mayAnimate() }))}
      </XStack>
    </ScrollView>
  );
}
