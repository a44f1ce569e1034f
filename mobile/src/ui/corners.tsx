import { use, type ReactNode } from 'react';

import { InsetGroups } from './group';
import { YStack } from './stack';

interface CornersProps {
  top: boolean;
  bottom: boolean;
  children: ReactNode;
}

/** Gives the first and the last of a run of rows the corners that a group has in that place. */
export function Corners({ top, bottom, children }: CornersProps) {
  if (!use(InsetGroups)) return children;
  return (
    <YStack
      overflow="hidden"
      borderTopLeftRadius={top ? '$md' : 0}
      borderTopRightRadius={top ? '$md' : 0}
      borderBottomLeftRadius={bottom ? '$md' : 0}
      borderBottomRightRadius={bottom ? '$md' : 0}
    >
      {children}
    </YStack>
  );
}
