import { useEffect, useRef } from 'react';

import { useApiMutation } from '@/platform/query';

import type { Direction } from './use-punch';
import type { Whereabouts } from './use-whereabouts';

/**
 * A mock location turns the button off, so the attempt is sent by itself, once. The server always
 * refuses it, and keeps it for the day's story.
 */
export function useReportMock(direction: Direction, { mock, position, wifi }: Whereabouts) {
  const { mutate } = useApiMutation(`POST /attendance/check-${direction}`);
  const reported = useRef(false);

  useEffect(() => {
    if (!mock || reported.current) return;
    reported.current = true;
    const { lat = null, lng = null, accuracyM = null } = position.fix ?? {};
    mutate({ body: { lat, lng, accuracyM, wifiName: wifi?.name, bssid: wifi?.bssid, mock: true } });
  }, [mock, mutate, position.fix, wifi]);
}
