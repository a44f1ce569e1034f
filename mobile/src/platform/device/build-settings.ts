import Constants from 'expo-constants';

interface BuildSettings {
  serverUrl?: string;
  hasMapsKey?: Partial<Record<string, boolean>>;
  webMapsKey?: string;
}

/** The `extra` of app.config.ts. */
export const buildSettings: BuildSettings = Constants.expoConfig?.extra ?? {};
