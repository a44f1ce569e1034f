import type { WheelEvent } from 'react';

function scrollerAround(element: Element | null, screen: Element): Element | undefined {
  if (!element || !screen.contains(element)) return undefined;
  const scrolls = /auto|scroll/.test(getComputedStyle(element).overflow);
  return scrolls ? element : scrollerAround(element.parentElement, screen);
}

/** Props for a screen: over its margins and bars, the wheel scrolls the column in its middle. */
export const wheelAnywhere = {
  onWheel({ target, currentTarget: screen, ctrlKey: zooms, deltaY }: WheelEvent) {
    const over = target as Element;
    // React also sends up the events of a sheet, which is elsewhere in the page.
    if (zooms || !screen.contains(over) || scrollerAround(over, screen)) return;
    const { x, y, width, height } = screen.getBoundingClientRect();
    const middle = document.elementFromPoint(x + width / 2, y + height / 2);
    scrollerAround(middle, screen)?.scrollBy(0, deltaY);
  },
};
