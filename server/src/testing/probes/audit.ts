import { noInput, type Probes } from './probe';

export const auditProbes: Probes = {
  'GET /audit': ({ hr }) => ({
    query: { actorId: hr.id, subjectId: hr.id },
    ignoresUnknownIds: true,
  }),
  'GET /audit/actions': noInput,
};
