import { metresBetween, type Point } from '@allone/domain/sites';
import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';

import { formatDistance } from '../../format-distance';
import type { SiteMapProps } from './types';
import { offsetOf, pointAt, viewportOf, type Viewport } from './viewport';

interface Size {
  width: number;
  height: number;
}

const PIN = 'M0 0C-3-6-10-12-10-19a10 10 0 0 1 20 0C10-12 3-6 0 0Z';

/** The site's circle and the position, to scale and north up, with no map service behind them. */
export function SitePlan(props: SiteMapProps) {
  const { label, site, colors, onPick } = props;
  const [size, setSize] = useState<Size | null>(null);
  // After a tap the ground holds still, so that the circle is seen to move.
  const [held, setHeld] = useState<{ picked: Point; viewport: Viewport } | null>(null);
  const isHeld = held && site && metresBetween(held.picked, site) < 1;
  const viewport = isHeld ? held.viewport : viewportOf(props);

  function pick({ nativeEvent }: GestureResponderEvent) {
    if (!viewport || !size) return;
    const scale = scaleOf(viewport, size);
    const picked = pointAt(viewport.centre, {
      east: (nativeEvent.locationX - size.width / 2) / scale,
      north: (size.height / 2 - nativeEvent.locationY) / scale,
    });
    setHeld({ picked, viewport });
    onPick?.(picked);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ flex: 1, overflow: 'hidden', backgroundColor: colors.ground }}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => Boolean(onPick)}
      onResponderRelease={pick}
    >
      {size && size.width > 0 && <Drawing {...props} size={size} viewport={viewport} />}
    </View>
  );
}

function Drawing(props: SiteMapProps & { size: Size; viewport: Viewport | null }) {
  const { site, position, colors, size, viewport } = props;
  const scale = viewport ? scaleOf(viewport, size) : 1;
  const squareM = roundLength(32 / scale);
  const place = (point: Point) => {
    const { east, north } = offsetOf(point, viewport?.centre ?? point);
    return { x: size.width / 2 + east * scale, y: size.height / 2 - north * scale };
  };
  const centre = site && place(site);
  const me = position && place(position);

  return (
    <Svg
      width={size.width}
      height={size.height}
      style={{ position: 'absolute', pointerEvents: 'none' }}
    >
      <Path d={gridOf(size, squareM * scale)} stroke={colors.grid} />
      {centre && me && (
        <Line
          x1={centre.x}
          y1={centre.y}
          x2={me.x}
          y2={me.y}
          stroke={colors.text}
          strokeDasharray="3 5"
        />
      )}
      {centre && (
        <G transform={`translate(${centre.x} ${centre.y})`}>
          <Circle
            r={site.radiusM * scale}
            fill={colors.site}
            fillOpacity={0.14}
            stroke={colors.site}
            strokeWidth={1.5}
          />
          <Path d={PIN} fill={colors.site} />
          <Circle cy={-19} r={4} fill={colors.ground} />
        </G>
      )}
      {me && (
        <G transform={`translate(${me.x} ${me.y})`}>
          <Circle r={(position.accuracyM ?? 0) * scale} fill={colors.position} fillOpacity={0.15} />
          <Circle r={7} fill={colors.position} stroke={colors.ground} strokeWidth={2.5} />
        </G>
      )}
      {viewport && (
        <G transform={`translate(16 ${size.height - 14})`}>
          <Rect width={squareM * scale} height={2} fill={colors.text} />
          <Text y={-6} fontSize={12} fontFamily="system-ui, sans-serif" fill={colors.text}>
            {formatDistance(squareM)}
          </Text>
        </G>
      )}
    </Svg>
  );
}

/** Points on the screen for each metre on the ground. */
function scaleOf({ reachM }: Viewport, { width, height }: Size) {
  return Math.min(width, height) / 2 / reachM;
}

/** The next length that starts with 1, 2 or 5. */
function roundLength(metres: number) {
  const unit = 10 ** Math.floor(Math.log10(metres));
  return unit * ([1, 2, 5].find((step) => step * unit >= metres) ?? 10);
}

function gridOf({ width, height }: Size, square: number) {
  let path = '';
  for (let x = (width / 2) % square; x < width; x += square) path += `M${x} 0V${height}`;
  for (let y = (height / 2) % square; y < height; y += square) path += `M0 ${y}H${width}`;
  return path;
}
