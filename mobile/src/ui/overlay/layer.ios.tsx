import { FullWindowOverlay } from 'react-native-screens';

import { YStack } from '../stack';
import type { LayerProps } from './layer';

/**
 * iOS drops a Modal that opens while another is open or closing, as a confirmation after an action
 * sheet would. Window overlays are plain views, which stack in the order in which they open.
 * They also cover the system's pickers and dialogs, so close a layer before opening one of those.
 */
export function Layer({ onClose, children }: LayerProps) {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <YStack flex={1} onAccessibilityEscape={onClose}>
        {children}
      </YStack>
    </FullWindowOverlay>
  );
}
