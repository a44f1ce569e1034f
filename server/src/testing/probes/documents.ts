import type { Probes } from './probe';

export const documentProbes: Probes = {};
