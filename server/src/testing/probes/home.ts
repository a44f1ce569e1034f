import type { Probes } from './probe';

export const homeProbes: Probes = {};
