import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { View, type GestureResponderHandlers } from 'react-native';

import { handleStyle } from './drag-surface';
import { Icon } from './icon';
import { TOUCH_TARGET } from './theme/metrics';

const box = {
  width: TOUCH_TARGET,
  height: TOUCH_TARGET,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

/** Takes the `handle` of `useDrag`. Screen readers pass over it and use the menu. */
export function DragHandle(handlers: GestureResponderHandlers) {
  return (
    <View aria-hidden testID="drag-handle" style={[box, handleStyle]} {...handlers}>
      <Icon icon={GripVertical} size={18} color="secondary" />
    </View>
  );
}
