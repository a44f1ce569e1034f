import { debounce } from 'es-toolkit';
import { useEffect, useState } from 'react';

const RESIZE_PAUSE_MS = 150;

/** How many of the screen's pixels fit across an element. It holds still while a window is dragged. */
export function usePixelWidth(element: HTMLElement | null) {
  const [width, setWidth] = useState(0);

  useEffect(() => {
    if (!element) return;
    const measure = () => setWidth(element.clientWidth * devicePixelRatio);
    const observer = new ResizeObserver(
      debounce(measure, RESIZE_PAUSE_MS, { edges: ['leading', 'trailing'] }),
    );
    observer.observe(element);
    return () => observer.disconnect();
  }, [element]);

  return width;
}
