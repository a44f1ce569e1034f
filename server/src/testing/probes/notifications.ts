import { noInput, type Probes } from './probe';

export const notificationProbes: Probes = {
  'GET /notifications': noInput,
  'GET /notifications/unread': noInput,
  'POST /notifications/read': noInput,
};
