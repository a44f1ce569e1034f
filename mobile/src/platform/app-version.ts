import Constants from 'expo-constants';
import { create } from 'zustand';

import { hasCode } from './api/api-error';

export const appVersion = Constants.expoConfig?.version ?? '';

export const useAppVersion = create(() => ({ tooOld: false }));

/** Stays set until the app starts again, which updating it does. */
export function noteIfTooOld(error: unknown) {
  if (hasCode(error, 'app_too_old')) useAppVersion.setState({ tooOld: true });
}
