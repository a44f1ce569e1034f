import type { KeyboardEvent, MouseEvent } from 'react';

import type { Control } from './control-props';

const steps: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

function focusNeighbouringTab(event: KeyboardEvent<HTMLElement>) {
  const step = steps[event.key];
  const list = event.currentTarget.closest('[role="tablist"]');
  if (!step || !list || event.altKey || event.metaKey) return;
  event.preventDefault();
  const tabs = [...list.querySelectorAll<HTMLElement>('[role="tab"]')];
  tabs.at((tabs.indexOf(event.currentTarget) + step) % tabs.length)?.focus();
}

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

    onKeyDown(event: KeyboardEvent<HTMLElement>) {
      if (role === 'tab') focusNeighbouringTab(event);
      // Where a long press is all there is, as on a message, Enter stands in for it.
      if (
        event.key === 'Enter' &&
        onLongPress &&
        !onPress &&
        event.target === event.currentTarget
      ) {
        event.preventDefault();
        onLongPress();
      }
      // react-native-web presses on Space for buttons alone.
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
