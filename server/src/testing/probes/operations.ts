import type { Probes } from './probe';

export const operationProbes: Probes = {};
