export * from './access';
export type * from './contract';
export * from './signing';
