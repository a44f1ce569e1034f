/** A set of callbacks. `add` returns the function that takes one out again, as effects expect. */
export function createListeners<Listener>() {
  const listeners = new Set<Listener>();
  return {
    add: (listener: Listener): (() => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    all: () => [...listeners],
  };
}
