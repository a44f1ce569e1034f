import { SECOND } from '@allone/domain/calendar';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { pick, throttle } from 'es-toolkit';
import Constants from 'expo-constants';

import { api } from '@/platform/api';
import { accountStorage, currentAccount, onSignIn, onSignOut } from '@/platform/session';
import { storageKey } from '@/platform/session/account-storage';
import { emit } from '@/platform/socket';

import { attachmentUrls, forgetUnheld } from './copies';
import { chatStore } from './store';
import { createChatSync, type ChatSync } from './sync/create-chat-sync';
import { snapshotOf, type Snapshot } from './sync/snapshot';
import type { Device } from './sync/state';

const SNAPSHOT = 'chat';
const appVersion = Constants.expoConfig?.version;

let current: ChatSync | undefined;

/** The signed-in person's sync. */
export function chat(): ChatSync {
  if (!current) throw new Error('Chat needs a signed-in person');
  return current;
}

interface Saved {
  version?: string;
  snapshot: Snapshot;
  /** Of all the messages that were held, which are more than the snapshot has room for. */
  attachments?: string[];
}

async function restore(sync: ChatSync) {
  const saved = await accountStorage.getItem(SNAPSHOT);
  if (!saved || sync !== current) return;
  const { version, snapshot, attachments = [] } = JSON.parse(saved) as Saved;
  if (!chatStore.getState().conversations) {
    // Another version of the app may expect messages of another shape.
    chatStore.setState(version === appVersion ? snapshot : pick(snapshot, ['joinedSeqs']));
  }
  forgetUnheld(attachments, chatStore.getState());
}

const save = throttle(() => {
  const state = chatStore.getState();
  const saved: Saved = {
    version: appVersion,
    snapshot: snapshotOf(state),
    attachments: attachmentUrls(state),
  };
  // It is only a copy of what the server has.
  accountStorage.setItem(SNAPSHOT, JSON.stringify(saved)).catch(() => undefined);
}, SECOND);

/** Opens a sync at each sign-in, keeps its copy on the device, and wipes that however it ends. */
export function syncWhileSignedIn(leftovers: Pick<Device, 'heldIds' | 'onLeft' | 'onRejoined'>) {
  let stopSaving: (() => void) | undefined;

  onSignIn(() => {
    const userId = currentAccount()?.user.id ?? '';
    current = createChatSync({ userId, store: chatStore, api, emit, ...leftovers });
    stopSaving = chatStore.subscribe(save);
    return restore(current);
  });

  onSignOut(({ account }) => {
    current?.close();
    stopSaving?.();
    save.cancel();
    chatStore.setState(chatStore.getInitialState());
    return AsyncStorage.removeItem(storageKey(account, SNAPSHOT));
  });
}
