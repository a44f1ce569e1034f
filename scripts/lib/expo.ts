/** Keeps Expo's commands from calling Expo's own services. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
