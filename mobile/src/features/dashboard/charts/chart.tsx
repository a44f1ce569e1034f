import ChartColumn from 'lucide-react-native/icons/chart-column';
import List from 'lucide-react-native/icons/list';
import { useState, type ReactNode } from 'react';

import { t } from '@/text';
import { IconButton } from '@/ui/icon-button';
import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { Plot, type Scales } from './plot';
import type { ChartProps, Point } from './series';
import { Swatch } from './swatch';

interface FrameProps extends ChartProps {
  highest: number;
  format: (value: number) => string;
  children: (scales: Scales) => ReactNode;
}

/** A plot under the values of its selected point, or all of its values as text. */
export function Chart(props: FrameProps) {
  const { label, series, points, restingAt = points.length - 1, highest, format, children } = props;
  const [asText, setAsText] = useState(false);
  const [chosen, setChosen] = useState<string>();
  const found = points.findIndex((point) => point.label === chosen);
  const selected = found < 0 ? restingAt : found;
  const point = points[selected];
  if (!point) return null;

  const readings = ({ values }: Point) =>
    series.map((one, index) => {
      const value = values[index] ?? null;
      return { ...one, text: `${one.label} ${value === null ? '–' : format(value)}` };
    });
  const describe = (one: Point) =>
    `${one.label}: ${readings(one)
      .map(({ text }) => text)
      .join(', ')}`;

  return (
    <YStack gap="$xs">
      <XStack alignItems="center" marginTop={-8} marginRight={-12}>
        <Text weight="medium" flex={1}>
          {label}
        </Text>
        <IconButton
          icon={asText ? ChartColumn : List}
          size={20}
          color="secondary"
          label={t(asText ? 'dashboard.showChart' : 'dashboard.showValues', { chart: label })}
          onPress={() => setAsText(!asText)}
        />
      </XStack>
      {asText ? (
        points.map((one) => (
          <Text key={one.label} variant="detail">
            {describe(one)}
          </Text>
        ))
      ) : (
        <>
          <XStack flexWrap="wrap" columnGap="$md" alignItems="center">
            <Text variant="detail" tone="secondary">
              {point.label}
            </Text>
            {readings(point).map(({ label: name, color, text }) => (
              <XStack key={name} alignItems="center" gap="$xs" maxWidth="100%">
                <Swatch color={color} />
                <Text variant="detail" flexShrink={1}>
                  {text}
                </Text>
              </XStack>
            ))}
          </XStack>
          <Plot
            label={`${label}. ${points.map(describe).join('. ')}`}
            ticks={points.map(({ tick }) => tick)}
            onSelect={(index) => setChosen(points[index]?.label)}
            {...{ highest, format, selected }}
          >
            {children}
          </Plot>
        </>
      )}
    </YStack>
  );
}
