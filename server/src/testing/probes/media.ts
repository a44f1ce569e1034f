import type { Probes } from './probe';

export const mediaProbes: Probes = {};
