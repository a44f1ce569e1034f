import type { Probes } from './probe';

export const operationProbes: Probes = {
  'POST /crash-reports': () => ({
    body: { appVersion: '1.0.0', platform: 'android', message: 'Oh', stack: 'at render' },
  }),
};
