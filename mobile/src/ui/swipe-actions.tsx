import type { ReactNode } from 'react';

import type { Action } from './action';
import { Pressable } from './pressable';
import { SwipeTrack } from './swipe-track';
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
  const renderActions = (slideBack: () => void) =>
    actions.map(({ label, tone, onPress }) => (
      <Pressable
        key={label}
        keepsFocus
        onPress={() => {
          slideBack();
          onPress();
        }}
        width={ACTION_WIDTH}
        alignItems="center"
        justifyContent="center"
        backgroundColor={tones[tone].solid}
      >
        <Text variant="detail" color="$white" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {label}
        </Text>
      </Pressable>
    ));

  return (
    <SwipeTrack reach={actions.length * ACTION_WIDTH} renderBeside={renderActions}>
      {children}
    </SwipeTrack>
  );
}
