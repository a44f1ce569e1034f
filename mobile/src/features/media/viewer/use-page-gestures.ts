import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const STEP_ZOOM = 2.5;
const MAX_ZOOM = 5;
/** A swipe turns the page once it has, or at its speed soon would have, gone this far. */
const TURNING_SHARE = 0.2;
const COASTING_SECONDS = 0.15;

interface Pages {
  index: number;
  count: number;
  width: number;
  height: number;
  onIndexChange: (index: number) => void;
}

/** A swipe turns the page. A pinch or a double tap zooms, and a drag then moves the page. */
export function usePageGestures({ index, count, width, height, onIndexChange }: Pages) {
  /** The index, with a fraction while a page is turning. */
  const position = useSharedValue(index);
  const scale = useSharedValue(1);
  const shiftX = useSharedValue(0);
  const shiftY = useSharedValue(0);
  const [zoomedAt, setZoomedAt] = useState<number | null>(null);
  if (zoomedAt !== null && zoomedAt !== index) setZoomedAt(null);

  useEffect(() => {
    position.set(Math.abs(position.get() - index) < 2 ? withTiming(index) : index);
    scale.set(1);
    shiftX.set(0);
    shiftY.set(0);
  }, [index, position, scale, shiftX, shiftY]);

  function within(shift: number, length: number, zoom: number) {
    'worklet';
    const slack = (length * (zoom - 1)) / 2;
    return clamp(shift, -slack, slack);
  }

  function toggleZoomAt(x: number, y: number) {
    'worklet';
    const zoom = scale.get() > 1 ? 1 : STEP_ZOOM;
    scale.set(withTiming(zoom));
    shiftX.set(withTiming((width / 2 - x) * (zoom - 1)));
    shiftY.set(withTiming((height / 2 - y) * (zoom - 1)));
    scheduleOnRN(setZoomedAt, zoom > 1 ? index : null);
  }

  const drag = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY, translationX }) => {
      if (scale.get() > 1) {
        shiftX.set(within(shiftX.get() + changeX, width, scale.get()));
        shiftY.set(within(shiftY.get() + changeY, height, scale.get()));
      } else {
        position.set(clamp(index - clamp(translationX / width, -1, 1), 0, count - 1));
      }
    })
    .onEnd(({ translationX, velocityX }, finished) => {
      const share = (translationX + velocityX * COASTING_SECONDS) / width;
      const turns = finished && scale.get() === 1 && Math.abs(share) > TURNING_SHARE;
      const target = clamp(turns ? index - Math.sign(share) : index, 0, count - 1);
      position.set(withTiming(target));
      if (target !== index) scheduleOnRN(onIndexChange, target);
    });

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const zoom = clamp(scale.get() * scaleChange, 1, MAX_ZOOM);
      const growth = zoom / scale.get();
      scale.set(zoom);
      // What lies between the fingers stays there.
      shiftX.set(within(shiftX.get() * growth + (width / 2 - focalX) * (growth - 1), width, zoom));
      shiftY.set(
        within(shiftY.get() * growth + (height / 2 - focalY) * (growth - 1), height, zoom),
      );
    })
    .onEnd(() => scheduleOnRN(setZoomedAt, scale.get() > 1 ? index : null));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(({ x, y }) => toggleZoomAt(x, y));

  return {
    gesture: Gesture.Simultaneous(drag, pinch, doubleTap),
    position,
    scale,
    shiftX,
    shiftY,
    zoomed: zoomedAt === index,
    toggleZoom: () => toggleZoomAt(width / 2, height / 2),
  };
}
