import type { Probes } from './probe';

export const commentProbes: Probes = {};
