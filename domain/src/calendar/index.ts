export * from './dates';
export * from './units';
export * from './zone';
