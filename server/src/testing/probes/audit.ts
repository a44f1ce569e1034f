import { addOffice } from '../places';
import { addTemplate } from '../shifts';
import type { Probes } from './probe';

export const auditProbes: Probes = {
  'GET /audit': ({ hr, hire }) => ({
    query: { actorId: hr.id, subjectId: hr.id },
    ignoresUnknownIds: true,
    addRow: hire,
  }),
  'GET /audit/actions'(company) {
    const kindsOfChange = [() => addTemplate(company), () => addOffice(company)];
    return { addRow: async () => kindsOfChange.pop()?.() };
  },
};
