import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient, type Persister } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { accountStorage, storageKey } from '../session/account-storage';
import { onSignIn, onSignOut } from '../session/lifecycle';
import { currentSessionNumber } from '../session/store';
import { CACHE_LIFETIME, queryClient } from './client';
import { fitCache } from './fit-cache';

const CACHE_NAME = 'queries';
// Android's AsyncStorage holds 6 MB in all, and unsent work must always find room.
const MAX_BYTES = 1_500_000;

/** Keeps fetched data on the device for as long as its owner is signed in. */
export function persistQueries() {
  let stopSaving: (() => void) | undefined;

  onSignIn(() => {
    const [stop, restored] = persistQueryClient({
      queryClient,
      persister: savingOnlyNews(createPersister(currentSessionNumber())),
      maxAge: CACHE_LIFETIME,
      // Another version of the app may expect replies of another shape.
      buster: Constants.expoConfig?.version,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ state, meta }) =>
          state.data !== undefined && meta?.persist !== false,
        shouldDehydrateMutation: () => false,
      },
    });
    stopSaving = stop;
    return restored;
  });

  onSignOut(({ account }) => {
    stopSaving?.();
    queryClient.clear();
    return AsyncStorage.removeItem(storageKey(account, CACHE_NAME));
  });
}

/** The start of any fetch asks for a save, which would write the whole cache during the tap. */
function savingOnlyNews(persister: Persister): Persister {
  let savedVersions: string | undefined;
  return {
    ...persister,
    persistClient(client) {
      const versions = client.clientState.queries
        .map(({ queryHash, state }) => [queryHash, state.dataUpdatedAt, state.dataUpdateCount])
        .join();
      if (versions === savedVersions) return;
      savedVersions = versions;
      return persister.persistClient(client);
    },
  };
}

function createPersister(session: number) {
  return createAsyncStoragePersister({
    key: CACHE_NAME,
    storage: {
      ...accountStorage,
      // Saves are throttled, so one can fall due after its session has ended.
      setItem: async (name, value) => {
        if (session === currentSessionNumber()) await accountStorage.setItem(name, value);
      },
    },
    serialize: (saved) => {
      const queries = fitCache(saved.clientState.queries, MAX_BYTES);
      return JSON.stringify({ ...saved, clientState: { mutations: [], queries } });
    },
  });
}
