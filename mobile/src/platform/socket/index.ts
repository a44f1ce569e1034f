export { emit, isLive, onConnect, onDisconnect, onServerEvent } from './connection';
export { useIsLive, useServerEvent } from './hooks';
