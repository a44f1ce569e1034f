export { getCached, patchCached, patchCachedList, setCached } from './cache';
export { markStale, queryClient, refreshAll } from './client';
export { useFreshData } from './freshness';
export { withData } from './results';
export { useApiMutation } from './use-api-mutation';
export { useApiList, useApiQuery } from './use-api-query';
export { useSubmit } from './use-submit';
export { useOneAtATime } from './use-one-at-a-time';
