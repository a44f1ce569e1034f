import { useEffect, useState } from 'react';

import { readWifi, watchWifi, type Wifi } from './wifi';

/** The current network, or null until it is known. A change of `permission` reads it again. */
export function useWifi(permission?: string): Wifi | null {
  const [wifi, setWifi] = useState<Wifi | null>(null);
  useEffect(() => watchWifi(setWifi), []);
  useEffect(() => void readWifi().then(setWifi), [permission]);
  return wifi;
}
