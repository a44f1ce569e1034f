export function useChatBackground() {}
