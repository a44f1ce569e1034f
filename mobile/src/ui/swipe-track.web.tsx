import { useState } from 'react';

import { mayAnimate } from './motion';
import type { SwipeTrackProps } from './swipe-track';

// Tamagui has no props for snapping.
const TRACK = {
  display: 'flex',
  overflow: 'auto hidden',
  scrollSnapType: 'x mandatory',
  scrollbarWidth: 'none',
} as const;
const STOP = { display: 'flex', flex: 'none', scrollSnapAlign: 'end' };
const ROW = { ...STOP, flexDirection: 'column', width: '100%' } as const;

/** Needs no measuring, and draws what is beside the row only once the row has moved. */
export function SwipeTrack({ reach, renderBeside, children }: SwipeTrackProps) {
  const [moved, setMoved] = useState<HTMLElement>();
  const slideBack = () => moved?.scrollTo({ left: 0, behavior: mayAnimate() ? 'smooth' : 'auto' });

  return (
    <div style={TRACK} onScroll={({ currentTarget }) => setMoved(currentTarget)}>
      <div style={ROW}>{children}</div>
      <div aria-hidden style={{ ...STOP, width: reach }}>
        {moved && renderBeside(slideBack)}
      </div>
    </div>
  );
}
