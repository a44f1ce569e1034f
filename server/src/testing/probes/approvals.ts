import type { Probes } from './probe';

export const approvalProbes: Probes = {};
