import { useApiQuery } from '@/platform/query';

/** The company's departments by name. They are empty until loaded. */
export function useDepartments() {
  const query = useApiQuery('GET /departments');
  const departments = query.data?.items ?? [];
  return {
    query,
    departments,
    options: departments.map(({ id, name }) => ({ value: id, label: name })),
    nameOf: (id: string | null | undefined) =>
      departments.find((department) => department.id === id)?.name,
  };
}
