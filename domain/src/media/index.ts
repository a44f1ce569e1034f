export type * from './contract';
export * from './limits';
export * from './media-url';
