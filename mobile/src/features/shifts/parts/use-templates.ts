import type { ShiftTemplate } from '@allone/domain/shifts';
import { sortBy } from 'es-toolkit';

import { useApiQuery } from '@/platform/query';
import { dotted } from '@/text/dotted';

/** The templates by their start, each with its times and site in words. */
export function useTemplates() {
  const query = useApiQuery('GET /shifts/templates');
  const sites = useApiQuery('GET /sites').data?.items;
  const templates = sortBy(query.data?.items ?? [], ['startTime']);
  const describe = ({ startTime, endTime, siteId }: ShiftTemplate) =>
    dotted(`${startTime}–${endTime}`, sites?.find(({ id }) => id === siteId)?.name);
  return { query, templates, sites, describe };
}
