import type { Locator } from '@playwright/test';

/** An init script. It listens where React's developer tools do, and counts what each commit rendered. */
export function countRenders() {
  const PERFORMED_WORK = 1;
  window.renders = { all: 0, fullyStyled: 0 };

  function count(first) {
    for (let fiber = first; fiber; fiber = fiber.sibling) {
      if (fiber.flags & PERFORMED_WORK) {
        window.renders.all += 1;
        if (fiber.type?.staticConfig) window.renders.fullyStyled += 1;
      }
      if (fiber.child !== fiber.alternate?.child) count(fiber.child);
    }
  }
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_, root) => count(root.current),
  };
}

/** Presses it, and returns how many components rendered before the browser could paint. */
export const rendersOnTap = (control: Locator) =>
  control.evaluate(async (element: HTMLElement) => {
    const before = window.renders.all;
    element.click();
    // Urgent renders follow one another as microtasks, and nothing else can come between those.
    for (let turn = 0; turn < 100; turn++) await null;
    return window.renders.all - before;
  });
