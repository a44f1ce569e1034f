export function useLibraryBackground() {}
