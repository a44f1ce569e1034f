export const EXPO_ENV = {
  // Keeps Expo's commands from calling Expo's own services.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // A build takes over 2 GB of memory, and on a small machine Node allows itself a smaller heap.
  NODE_OPTIONS: `--max-old-space-size=4096 ${process.env.NODE_OPTIONS ?? ''}`,
};
