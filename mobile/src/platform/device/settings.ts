import { openSettings as openAppSettings } from 'expo-linking';

/** Opens this app's page in the system's settings. Null where an app cannot do that. */
export const openSettings: (() => void) | null = () => void openAppSettings();
