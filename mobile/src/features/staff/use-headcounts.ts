import { useApiQuery } from '@/platform/query';
import { t } from '@/text';

/** "42 people" in a department, or with none given in the company. Undefined until loaded. */
export function useHeadcounts() {
  const { data } = useApiQuery('GET /users/summary');
  const countIn = (departmentId?: string) =>
    data && (departmentId ? (data.byDepartment[departmentId] ?? 0) : data.headcount);

  return {
    countIn,
    describe(departmentId?: string) {
      const count = countIn(departmentId);
      return count === undefined ? undefined : t('staff.people', { count });
    },
  };
}
