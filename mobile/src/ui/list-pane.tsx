import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { HAIRLINE } from './hairline';
import { PaneContext } from './pane';
import { YStack } from './stack';
import { useTextScale } from './use-text-scale';

const WIDTH = 320;
/** How much of the window it may take as it widens with the text. */
const LARGEST_SHARE = 0.375;

/** The list at the left of a wide screen. */
export function ListPane({ detailOpen, children }: { detailOpen: boolean; children: ReactNode }) {
  const textScale = useTextScale();
  const room = useWindowDimensions().width * LARGEST_SHARE;
  return (
    <YStack
      width={Math.max(WIDTH, Math.min(WIDTH * textScale, room))}
      borderRightWidth={HAIRLINE}
      borderColor="$hairline"
    >
      <PaneContext value={{ isList: true, detailOpen }}>{children}</PaneContext>
    </YStack>
  );
}
