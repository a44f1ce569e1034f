export * from './app-version';
export type * from './contract';
export * from './crash-limits';
export * from './reconnection';
