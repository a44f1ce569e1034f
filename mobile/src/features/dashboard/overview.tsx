import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { XStack, YStack } from '@/ui/stack';
import { space } from '@/ui/theme/metrics';

import { Arrivals } from './sections/arrivals';
import { Attendance, LastNight } from './sections/attendance';
import { Attention } from './sections/attention';
import { Comparison } from './sections/comparison';
import type { SectionProps } from './sections/section';
import { Tasks } from './sections/tasks';
import { Trends } from './sections/trends';

const TWO_COLUMNS_FROM = 740;

/** The sections in order of urgency: one below another, or in pairs where there is room. */
export function Overview(props: SectionProps) {
  const [paired, setPaired] = useState(false);
  // Until the day's first shift begins, the night is the news.
  const { present, absent } = props.figures.attendance;
  const beforeDawn = present + absent === 0;
  const lastNight = <LastNight {...props} />;
  const pair = (first: ReactNode, second: ReactNode) => (
    <XStack flexDirection={paired ? 'row' : 'column'} columnGap="$md" rowGap="$sm">
      <YStack flex={paired ? 1 : undefined} gap="$sm">
        {first}
      </YStack>
      <YStack flex={paired ? 1 : undefined} gap="$sm">
        {second}
      </YStack>
    </XStack>
  );

  return (
    <View
      style={{ gap: space.sm }}
      onLayout={({ nativeEvent }) => setPaired(nativeEvent.layout.width >= TWO_COLUMNS_FROM)}
    >
      {pair(
        <>
          <Attendance {...props} />
          {beforeDawn && lastNight}
        </>,
        <Attention {...props} />,
      )}
      {pair(
        <>
          <Arrivals {...props} />
          <Tasks {...props} />
        </>,
        <>
          {!beforeDawn && lastNight}
          <Comparison {...props} />
        </>,
      )}
      <Trends filter={props.view.filter} paired={paired} />
    </View>
  );
}
