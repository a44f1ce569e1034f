export function useMediaBackground() {}
