export function useTaskBackground() {}
