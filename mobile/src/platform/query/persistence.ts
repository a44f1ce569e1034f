import { SECOND } from '@allone/domain/calendar';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient, type Persister } from '@tanstack/react-query-persist-client';
import { throttle } from 'es-toolkit';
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

/**
 * A save writes the whole cache, and is asked for as any fetch starts or ends. So only news is
 * saved, and only after it has had time to reach the screen.
 */
function savingOnlyNews(persister: Persister): Persister {
  const saveSoon = throttle(persister.persistClient, SECOND / 2, { edges: ['trailing'] });
  let savedVersions: string | undefined;
  return {
    ...persister,
    persistClient(client) {
      const versions = client.clientState.queries
        .map(({ queryHash, state }) => [queryHash, state.dataUpdatedAt, state.dataUpdateCount])
        .join();
      if (versions === savedVersions) return;
      savedVersions = versions;
      saveSoon(client);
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
