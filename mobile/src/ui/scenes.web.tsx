import { useState, type ReactNode } from 'react';

import { YStack } from './stack';

interface Navigation {
  state: { index: number; routes: { key: string }[] };
  descriptors: Record<string, { render: () => ReactNode }>;
}

/**
 * The `layout` of every navigator. The router's own has the browser paint each tab under the one in
 * front, and forget the layout of a covered screen, which Back then has to work out again.
 */
export function sceneLayout({ state, descriptors }: Navigation) {
  return (
    <YStack flex={1} zIndex={0} overflow="hidden">
      {state.routes.map(({ key }, index) => (
        <Scene key={key} inFront={index === state.index}>
          {descriptors[key]?.render()}
        </Scene>
      ))}
    </YStack>
  );
}

// Tamagui has no prop for content-visibility.
const SHOWN = { position: 'absolute', inset: 0, zIndex: 0 } as const;
// Safari before 18 has only `visibility`, which is slower: it restyles every element within.
const hiding = CSS.supports('content-visibility', 'hidden') ? 'contentVisibility' : 'visibility';
const HIDDEN = { ...SHOWN, zIndex: -1, [hiding]: 'hidden' } as const;

/** Mounts when it first comes to the front, and from then on keeps its sizes and scroll position. */
function Scene({ inFront, children }: { inFront: boolean; children: ReactNode }) {
  const [wasInFront, setWasInFront] = useState(inFront);
  if (inFront && !wasInFront) setWasInFront(true);
  if (!wasInFront) return null;

  return (
    <div aria-hidden={!inFront} style={inFront ? SHOWN : HIDDEN}>
      <YStack height="100%" backgroundColor="$page">
        {children}
      </YStack>
    </div>
  );
}
