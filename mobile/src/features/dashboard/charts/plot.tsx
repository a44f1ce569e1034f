import { scaleBand, scaleLinear, type ScaleBand, type ScaleLinear } from 'd3-scale';
import { clamp, range } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { Pressable, type GestureResponderEvent, type PointerEvent } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { systemFont } from '@/ui/theme/config';
import { typeScale } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/use-colors';

const HEIGHT = 168;
const MARGIN = { top: 8, right: 12, bottom: 22, left: 42 };
const ROOM_FOR_A_TICK = 52;

export interface Scales {
  x: ScaleBand<number>;
  y: ScaleLinear<number, number>;
}

interface PlotProps {
  label: string;
  ticks: string[];
  highest: number;
  format: (value: number) => string;
  selected: number;
  onSelect: (index: number) => void;
  children: (scales: Scales) => ReactNode;
}

/** Two axes around some marks. A touch, or a pointer moving over it, selects a place. */
export function Plot({ label, ticks, highest, format, selected, onSelect, children }: PlotProps) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [right, bottom] = [width - MARGIN.right, HEIGHT - MARGIN.bottom];
  const x = scaleBand(range(ticks.length), [MARGIN.left, right]);
  const y = scaleLinear([0, Math.max(highest, 1)], [bottom, MARGIN.top]).nice(4);
  const tickEvery = Math.ceil(ROOM_FOR_A_TICK / x.step());
  const font = {
    fill: colors.secondary,
    fontFamily: systemFont,
    fontSize: typeScale.caption.fontSize,
  };

  const selectAt = (offset: number) =>
    onSelect(clamp(Math.floor((offset - MARGIN.left) / x.step()), 0, ticks.length - 1));

  return (
    <Pressable
      role="img"
      aria-label={label}
      tabIndex={-1}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onPressIn={({ nativeEvent }: GestureResponderEvent) => selectAt(nativeEvent.locationX)}
      onPointerMove={({ nativeEvent }: PointerEvent) => selectAt(nativeEvent.offsetX)}
    >
      {right > MARGIN.left && (
        <Svg width={width} height={HEIGHT} pointerEvents="none" style={{ position: 'absolute' }}>
          <Rect x={x(selected)} width={x.bandwidth()} height={bottom} fill={colors.fill} />
          {y
            .ticks(4)
            .filter(Number.isInteger)
            .map((value) => (
              <G key={value} transform={`translate(0 ${y(value)})`}>
                <Line x1={MARGIN.left} x2={right} stroke={colors.hairline} />
                <SvgText {...font} x={MARGIN.left - 6} y={4} textAnchor="end">
                  {format(value)}
                </SvgText>
              </G>
            ))}
          {range(0, ticks.length, tickEvery).map((index) => (
            <SvgText
              {...font}
              key={index}
              x={middleOf(x, index)}
              y={HEIGHT - 4}
              textAnchor="middle"
            >
              {ticks[index]}
            </SvgText>
          ))}
          {children({ x, y })}
        </Svg>
      )}
    </Pressable>
  );
}

export function middleOf(x: Scales['x'], index: number) {
  return (x(index) ?? 0) + x.bandwidth() / 2;
}
