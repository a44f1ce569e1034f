export type * from './contract';
export * from './limits';
export type * from './records';
export * from './rules';
