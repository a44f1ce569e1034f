export type * from './contract';
export * from './rules';
