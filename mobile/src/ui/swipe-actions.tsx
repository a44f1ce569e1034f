import { useRef, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { Action } from './action';
import { mayAnimate } from './motion';
import { Pressable } from './pressable';
import { XStack, YStack } from './stack';
import { Text } from './text';
import { BAR_TEXT_SCALE } from './theme/metrics';
import { tones, type Tone } from './theme/tone';

const ACTION_WIDTH = 80;

interface SwipeActionsProps {
  /** Offer the same ones on a long press, which is how a mouse and a screen reader reach them. */
  actions: (Action & { tone: Tone })[];
  children: ReactNode;
}

/** A row that slides aside to show its actions. */
export function SwipeActions({ actions, children }: SwipeActionsProps) {
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState<number>();
  const run = (action: Action) => {
    scroller.current?.scrollTo({ x: 0, animated: mayAnimate() });
    action.onPress();
  };

  return (
    <ScrollView
      ref={scroller}
      horizontal
      // A phone snaps to the offsets, and a browser to the pages.
      snapToOffsets={[0, actions.length * ACTION_WIDTH]}
      pagingEnabled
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
        {actions.map((action) => (
          <Pressable
            key={action.label}
            keepsFocus
            onPress={() => run(action)}
            width={ACTION_WIDTH}
            alignItems="center"
            justifyContent="center"
            backgroundColor={tones[action.tone].solid}
          >
            <Text variant="detail" color="$white" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              {action.label}
            </Text>
          </Pressable>
        ))}
      </XStack>
    </ScrollView>
  );
}
