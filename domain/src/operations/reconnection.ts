import { SECOND } from '../calendar';

/**
 * Socket.IO's settings for the app's socket. The wait doubles at each try, so a phone is back at
 * most the longest wait after its server is, however long that was away.
 */
export const RECONNECTION = { reconnectionDelay: SECOND / 2, reconnectionDelayMax: 15 * SECOND };
