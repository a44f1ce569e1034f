import type { Probe, Probes } from './probe';

const withNotification: Probe = async (company) => {
  const worker = await company.hire();
  const body = { kind: 'recognition', honoreeId: worker.id, recognitionTitle: 'Well done' };
  const addRow = () => company.hr.call('POST /posts', { body });
  await addRow();
  const { items } = await worker.call('GET /notifications');
  return { as: worker, params: { id: items[0]?.id ?? '' }, addRow };
};

const withInbox: Probe = async (company) => ({ ...(await withNotification(company)), params: {} });

export const notificationProbes: Probes = {
  'GET /notifications': withInbox,
  'GET /notifications/unread': withInbox,
  'GET /notifications/:id': withNotification,
  'POST /notifications/:id/read': withNotification,
  'POST /notifications/read': withInbox,
};
