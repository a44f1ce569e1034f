import type { Feature } from '#platform/features/index';
import { listActions, listEntries } from './list-entries';

export const auditFeature: Feature = {
  routes: { 'GET /audit': listEntries, 'GET /audit/actions': listActions },
};
