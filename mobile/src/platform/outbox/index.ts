export { defineQueue, useQueued, type Queue } from './define-queue';
export { discardQueued, retryQueued } from './outbox';
export { openQueuedFile, useQueuedFileUri } from './queued-files';
export type { KeptFile, OutboxItem, Send } from './types';
