import type { Probes } from './probe';

export const feedProbes: Probes = {};
