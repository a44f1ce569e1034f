import type { KeyboardEvent, MouseEvent } from 'react';

import type { Control } from './control-props';

export function controlProps({
  role,
  selected,
  disabled,
  keepsFocus,
  onPress,
  onLongPress,
}: Control) {
  return {
    [role === 'tab' ? 'aria-selected' : 'aria-current']: selected,

    ...(keepsFocus && { tabIndex: -1, onMouseDown: (event: MouseEvent) => event.preventDefault() }),

    // react-native-web presses on Space for buttons alone.
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || role === 'button' || disabled) return;
      event.preventDefault();
      onPress?.();
    },

    // A right click, or the menu key, is the desktop's long press. A touch has fired it already.
    onContextMenu(event: MouseEvent<Element, PointerEvent>) {
      if (!onLongPress || disabled || event.nativeEvent.pointerType === 'touch') return;
      event.preventDefault();
      onLongPress();
    },
  };
}
