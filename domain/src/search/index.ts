export * from './fold';
export * from './terms';
