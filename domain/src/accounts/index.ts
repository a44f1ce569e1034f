export type * from './contract';
export * from './refusals';
