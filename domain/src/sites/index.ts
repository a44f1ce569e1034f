export * from './access-point';
export type * from './contract';
export * from './distance';
export * from './wifi-name';
