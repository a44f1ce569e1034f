export { identify, type Actor } from './caller';
export { findCredential, saveCredentials } from './credentials';
export type { Credential } from './passwords';
export { accessChanged, endSession, endSessionsOf } from './sessions';
export type { GuessLimit } from './throttle';
export type { SessionKey } from './tokens';
