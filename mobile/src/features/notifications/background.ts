export function useNotificationBackground() {}
