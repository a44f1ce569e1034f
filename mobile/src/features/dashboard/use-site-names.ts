import { useApiQuery } from '@/platform/query';

export function useSiteNames() {
  const sites = useApiQuery('GET /sites').data?.items ?? [];
  return {
    options: sites.map(({ id, name }) => ({ value: id, label: name })),
    nameOf: (id: string | null | undefined) => sites.find((site) => site.id === id)?.name,
  };
}
