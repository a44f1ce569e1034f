export type * from './context';
export { extensionPoint } from './extension-points';
export * from './feature';
