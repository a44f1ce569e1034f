export function useShiftBackground() {}
