export type * from './contract';
export * from './eligibility';
