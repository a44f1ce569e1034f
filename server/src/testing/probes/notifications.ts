import type { Probes } from './probe';

export const notificationProbes: Probes = {};
