import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useSystemScheme } from './system-scheme';

export type ThemePreference = 'system' | 'light' | 'dark';

interface PreferenceState {
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
}

export const useThemePreference = create<PreferenceState>()(
  persist((set) => ({ preference: 'system', setPreference: (preference) => set({ preference }) }), {
    name: 'allone.theme',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** The theme in force, once the person's preference is applied to the system's. */
export function useScheme(): 'light' | 'dark' {
  const { preference } = useThemePreference();
  const system = useSystemScheme();
  return preference === 'system' ? system : preference;
}
