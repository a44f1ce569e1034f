export type * from './definitions';
export * from './events';
export * from './fields';
