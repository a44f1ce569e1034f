export * from './booking';
export type * from './contract';
export * from './leave';
export * from './pattern';
export * from './schedule';
export * from './shift';
