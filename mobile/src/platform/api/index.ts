export { ApiError, hasCode, isTemporary, messageOf } from './api-error';
export { api, download } from './call';
export type { Input, Reply, Upload } from './route';
