/** Tells of the left (-1) and right (1) arrow keys, which a phone does not have. */
export function useArrowKeys(_onArrow: (direction: -1 | 1) => unknown) {}
