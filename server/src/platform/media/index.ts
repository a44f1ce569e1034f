export { createFolderStore } from './folder-store';
export * from './media-store';
export { unusableFile } from './unusable-file';
