import { clamp } from 'es-toolkit';
import { View } from 'react-native';

import { YStack } from './stack';
import { tones, type Tone } from './theme/tone';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
}

export function ProgressBar({ label, value, tone = 'brand' }: ProgressBarProps) {
  // Zero out of zero is an empty bar.
  const percent = Math.round(clamp(value || 0, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <YStack height={6} borderRadius="$full" overflow="hidden" backgroundColor="$hairline">
        <YStack width={`${percent}%`} height="100%" backgroundColor={`$${tones[tone].ink}`} />
      </YStack>
    </View>
  );
}
