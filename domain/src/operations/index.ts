export * from './app-version';
export type * from './contract';
