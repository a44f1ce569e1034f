export type * from './contract';
export * from './limits';
