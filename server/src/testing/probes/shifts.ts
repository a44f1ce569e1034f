import type { Probes } from './probe';

export const shiftProbes: Probes = {};
