import type { Probes } from './probe';

export const taskProbes: Probes = {};
