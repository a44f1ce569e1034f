import type { Wifi } from './wifi';

// No browser tells a page which network it is on.
const unsupported: Wifi = { status: 'unsupported', name: null, bssid: null };

export const readWifi = () => Promise.resolve(unsupported);
export const watchWifi = () => () => undefined;
