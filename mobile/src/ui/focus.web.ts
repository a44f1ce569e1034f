import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

const focusedElement = () => document.activeElement as HTMLElement;

/** Asks nothing of the layout, which the browser would have to work out there and then. */
const isShown = (element: HTMLElement | null): element is HTMLElement =>
  element !== document.body && !!element?.isConnected && !element.closest('[aria-hidden="true"]');

/**
 * A ref for a screen. When the screen comes to the front, the focus goes back to the button that
 * left it, or else to its title, so that Tab and screen readers carry on from there.
 */
export function useScreenFocus() {
  const ref = useRef<HTMLElement>(null);
  const lastButton = useRef<HTMLElement>(null);
  const inFront = useIsFocused();

  useEffect(() => {
    const screen = ref.current;
    if (!inFront || !screen) return;

    const remember = () => {
      lastButton.current = focusedElement().closest('button');
    };
    // The stack hides the screen that was left only after this render.
    const frame = requestAnimationFrame(() => {
      const focused = focusedElement();
      if (isShown(focused) && !focused.closest('[role="navigation"]')) return;
      const title = screen.querySelector<HTMLElement>('[aria-level="1"]');
      title?.setAttribute('tabindex', '-1');
      const target = isShown(lastButton.current) ? lastButton.current : title;
      target?.focus({ preventScroll: true });
    });
    screen.addEventListener('focusin', remember);
    return () => {
      cancelAnimationFrame(frame);
      screen.removeEventListener('focusin', remember);
    };
  }, [inFront]);

  return ref;
}

/** Gives the focus back when a sheet closes. The modal alone fails to if a field took it at once. */
export function useFocusReturn(): void {
  const [opener] = useState(focusedElement);
  useEffect(
    () => () => {
      requestAnimationFrame(() => {
        if (!isShown(focusedElement())) opener.focus({ preventScroll: true });
      });
    },
    [opener],
  );
}
