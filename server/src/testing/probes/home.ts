import { noInput, type Probes } from './probe';

export const homeProbes: Probes = { 'GET /home': noInput };
