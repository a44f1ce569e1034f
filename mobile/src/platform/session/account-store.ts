import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { accountStorage } from './account-storage';
import { onSignIn, onSignOut } from './lifecycle';

/**
 * A zustand store that is saved for the signed-in person: drafts, queues, a remembered view.
 * Sign-out wipes it; an expired session keeps it for the same person. Create it at module level.
 */
export function createAccountStore<State extends object>(name: string, initial: State) {
  const store = create<State>()(
    persist(() => initial, {
      name,
      storage: createJSONStorage(() => accountStorage),
      skipHydration: true,
      // Not over the current state, which a late write by the last person may have touched.
      merge: (saved) => ({ ...initial, ...(saved as Partial<State> | undefined) }),
    }),
  );
  onSignIn(() => store.persist.rehydrate());
  onSignOut(() => void store.setState(initial, true));
  return store;
}
