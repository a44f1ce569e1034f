/** Files that are pasted or dropped into the window. A phone has its pickers instead. */
export const useIncomingFiles: (enabled: boolean, take: (files: File[]) => void) => void = () => {};
