import type { Probes } from './probe';

export const auditProbes: Probes = {};
