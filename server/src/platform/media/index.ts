export { createFolderStore } from './folder-store';
export * from './media-store';
