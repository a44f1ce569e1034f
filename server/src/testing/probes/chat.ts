import type { Probes } from './probe';

export const chatProbes: Probes = {};
