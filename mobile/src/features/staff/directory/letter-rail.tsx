import { fold } from '@allone/domain/search';
import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { haptics } from '@/platform/device/haptics';
import { t } from '@/text';
import { YStack } from '@/ui/stack';
import { Text } from '@/ui/text';

const OTHER_SCRIPTS = '#';
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ', OTHER_SCRIPTS];
const LETTER_HEIGHT = 18;

export function letterOf(name: string) {
  const letter = fold(name).charAt(0).toUpperCase();
  return LETTERS.includes(letter) ? letter : OTHER_SCRIPTS;
}

/** Where a letter begins among folded names. Other scripts sort after z, as `{` does. */
export function startOf(letter: string) {
  if (letter === 'A') return '';
  return letter === OTHER_SCRIPTS ? '{' : letter.toLowerCase();
}

/** One control, which a finger slides along, so its letters may be smaller than a target. */
export function LetterRail({ onSelect }: { onSelect: (letter: string) => void }) {
  const [height, setHeight] = useState(LETTERS.length * LETTER_HEIGHT);
  const [index, setIndex] = useState(0);
  const [touching, setTouching] = useState(false);

  const within = (place: number) => clamp(Math.floor(place), 0, LETTERS.length - 1);
  const indexAt = ({ nativeEvent }: GestureResponderEvent) =>
    within((nativeEvent.locationY / height) * LETTERS.length);

  function follow(event: GestureResponderEvent) {
    if (indexAt(event) !== index) haptics.selection();
    setIndex(indexAt(event));
    setTouching(true);
  }

  function select(chosen: number) {
    setIndex(chosen);
    setTouching(false);
    onSelect(LETTERS[chosen] ?? OTHER_SCRIPTS);
  }

  return (
    <YStack justifyContent="center" paddingVertical="$xs" backgroundColor="$surface">
      <View
        accessible
        role="slider"
        aria-label={t('staff.directory.jumpToLetter')}
        aria-valuenow={index}
        aria-valuetext={LETTERS[index]}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          select(within(index + (nativeEvent.actionName === 'increment' ? 1 : -1)))
        }
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={follow}
        onResponderMove={follow}
        onResponderRelease={(event) => select(indexAt(event))}
        onResponderTerminate={() => setTouching(false)}
        hitSlop={{ left: 16 }}
        style={{ width: 28, flex: 1, maxHeight: LETTERS.length * LETTER_HEIGHT, cursor: 'pointer' }}
      >
        {LETTERS.map((letter, at) => (
          <Letter key={letter} letter={letter} touched={touching && at === index} />
        ))}
      </View>
    </YStack>
  );
}

function Letter({ letter, touched }: { letter: string; touched: boolean }) {
  return (
    <YStack
      flex={1}
      alignItems="center"
      justifyContent="center"
      pointerEvents="none"
      userSelect="none"
    >
      <Text variant="caption" tone={touched ? 'brand' : 'secondary'} maxFontSizeMultiplier={1}>
        {letter}
      </Text>
      {/* The finger hides the letter, so it is shown again beside it. */}
      {touched && (
        <YStack
          position="absolute"
          right={56}
          width={52}
          height={52}
          alignItems="center"
          justifyContent="center"
          borderRadius="$full"
          backgroundColor="$toast"
        >
          <Text variant="title" color="$white">
            {letter}
          </Text>
        </YStack>
      )}
    </YStack>
  );
}
