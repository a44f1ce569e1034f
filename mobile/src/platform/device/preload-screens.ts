/** A phone's bundle holds every screen already. */
export function usePreloadedScreens(_files: readonly string[]) {}
