import type { User } from '@allone/domain/staff';

import type { Input } from '@/platform/api';
import { useApiList } from '@/platform/query';
import { useSearchText } from '@/platform/use-search-text';
import { dotted } from '@/text/dotted';

import { useDepartments } from './use-departments';

export type PeopleFilter = NonNullable<Input<'GET /users'>['query']>;

/** A paged list of people that follows a search box once the typing pauses. */
export function usePeople(filter: PeopleFilter, typed = '') {
  const search = useSearchText(typed);
  const query = { ...filter, search: search || undefined };
  return useApiList('GET /users', { query }, { keepPrevious: true, persist: !search });
}

/** "Designer · Marketing", to tell people of one name apart. */
export function useDescribeJob() {
  const { nameOf } = useDepartments();
  return ({ jobTitle, departmentId }: Pick<User, 'jobTitle' | 'departmentId'>) =>
    dotted(jobTitle, nameOf(departmentId));
}
