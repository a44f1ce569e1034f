import type { Probes } from './probe';

export const libraryProbes: Probes = {};
