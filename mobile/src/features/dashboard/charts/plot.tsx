import { scaleBand, scaleLinear, type ScaleBand, type ScaleLinear } from 'd3-scale';
import { clamp, range } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { Pressable, type GestureResponderEvent, type PointerEvent } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { systemFont } from '@/ui/theme/config';
import { typeScale } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/use-colors';
import { useTextScale } from '@/ui/use-text-scale';

/** Past this, the labels would leave a phone no room for the marks. */
const LARGEST_SCALE = 2;

/** The sizes around labels of this size. SVG text does not follow the system's by itself. */
function sizesFor(fontSize: number) {
  return {
    height: 108 + 5 * fontSize,
    margin: { top: 0.7 * fontSize, right: fontSize, bottom: 1.8 * fontSize, left: 3.5 * fontSize },
    roomForATick: 4.3 * fontSize,
  };
}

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
  const fontSize = typeScale.caption.fontSize * Math.min(useTextScale(), LARGEST_SCALE);
  const { height, margin, roomForATick } = sizesFor(fontSize);
  const [right, bottom] = [width - margin.right, height - margin.bottom];
  const x = scaleBand(range(ticks.length), [margin.left, right]);
  const y = scaleLinear([0, Math.max(highest, 1)], [bottom, margin.top]).nice(4);
  const tickEvery = Math.ceil(roomForATick / x.step());
  const font = { fill: colors.secondary, fontFamily: systemFont, fontSize };

  const selectAt = (offset: number) =>
    onSelect(clamp(Math.floor((offset - margin.left) / x.step()), 0, ticks.length - 1));

  return (
    <Pressable
      role="img"
      aria-label={label}
      tabIndex={-1}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onPressIn={({ nativeEvent }: GestureResponderEvent) => selectAt(nativeEvent.locationX)}
      onPointerMove={({ nativeEvent }: PointerEvent) => selectAt(nativeEvent.offsetX)}
    >
      {right > margin.left && (
        <Svg width={width} height={height} pointerEvents="none" style={{ position: 'absolute' }}>
          <Rect x={x(selected)} width={x.bandwidth()} height={bottom} fill={colors.fill} />
          {y
            .ticks(4)
            .filter(Number.isInteger)
            .map((value) => (
              <G key={value} transform={`translate(0 ${y(value)})`}>
                <Line x1={margin.left} x2={right} stroke={colors.hairline} />
                <SvgText {...font} x={margin.left - 6} y={fontSize / 3} textAnchor="end">
                  {format(value)}
                </SvgText>
              </G>
            ))}
          {range(0, ticks.length, tickEvery).map((index) => (
            <SvgText
              {...font}
              key={index}
              x={middleOf(x, index)}
              y={height - fontSize / 3}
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
