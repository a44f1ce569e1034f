import type { ServerEvent, ServerEventName } from '@allone/domain/contract';
import { useEffect, useEffectEvent } from 'react';

import { onServerEvent, useConnection } from './connection';

export function useServerEvent<Name extends ServerEventName>(
  name: Name,
  listener: (payload: ServerEvent<Name>) => void,
) {
  const onEvent = useEffectEvent(listener);
  useEffect(() => onServerEvent(name, (payload) => onEvent(payload)), [name]);
}

/** Whether the socket is connected. An effect that depends on it runs again after each gap. */
export function useIsLive(): boolean {
  return useConnection((connection) => connection.live);
}
