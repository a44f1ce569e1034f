export type * from './contract';
export * from './figures';
export * from './marks';
