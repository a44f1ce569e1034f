export type * from './contract';
export * from './staff-file';
