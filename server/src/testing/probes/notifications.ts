import type { Probe, Probes } from './probe';

const withNotification: Probe = async (company) => {
  const worker = await company.hire();
  const body = { kind: 'recognition', honoreeId: worker.id, recognitionTitle: 'Well done' };
  await company.hr.call('POST /posts', { body });
  const { items } = await worker.call('GET /notifications');
  return { as: worker, params: { id: items[0]?.id ?? '' } };
};

const withInbox: Probe = async (company) => ({ as: (await withNotification(company)).as });

export const notificationProbes: Probes = {
  'GET /notifications': withInbox,
  'GET /notifications/unread': withInbox,
  'GET /notifications/:id': withNotification,
  'POST /notifications/:id/read': withNotification,
  'POST /notifications/read': withInbox,
};
