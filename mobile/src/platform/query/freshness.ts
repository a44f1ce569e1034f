import { SECOND } from '@allone/domain/calendar';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasNetwork, onNetworkChange } from '../connectivity';
import { onForegroundChange } from '../device/foreground';
import { updateAccount } from '../session/lifecycle';
import { onConnect, useIsLive, useServerEvent } from '../socket';
import { refetchChanged } from './changes';
import { queryClient, refreshAll } from './client';
import { useApiQuery } from './use-api-query';

const POLL_INTERVAL = 15 * SECOND;

export function followDevice() {
  onlineManager.setOnline(hasNetwork());
  onlineManager.setEventListener(onNetworkChange);
  focusManager.setEventListener(onForegroundChange);
}

/** Keeps all cached data and the account current. Mounted once, behind sign-in. */
export function useFreshData() {
  useServerEvent('stale', ({ paths }) => refetchChanged(paths));

  // Events are not replayed, and a socket can look connected long after it has died.
  useEffect(() => onConnect(() => void refreshAll()), []);
  useEffect(() => onForegroundChange((active) => active && void refreshAll()), []);

  const live = useIsLive();
  useEffect(() => {
    if (live) return;
    const timer = setInterval(poll, POLL_INTERVAL);
    return () => clearInterval(timer);
  }, [live]);

  const me = useApiQuery('GET /me', {}, { persist: false, alsoStaleOn: ['/company'] });
  useEffect(() => {
    if (me.data) void updateAccount(me.data, me.dataUpdatedAt);
  }, [me.data, me.dataUpdatedAt]);
}

function poll() {
  if (focusManager.isFocused()) void queryClient.invalidateQueries({}, { cancelRefetch: false });
}
