import { siteFields, type Site } from '@allone/domain/sites/contract';
import { uniq, without } from 'es-toolkit';
import { useController, useForm } from 'react-hook-form';

import { checkWith } from '@/platform/check-with';
import { toast } from '@/ui/overlay/toast';

const DEFAULT_RADIUS_M = 100;

export function useSiteForm(site?: Site) {
  return useForm({
    resolver: checkWith(siteFields),
    defaultValues: {
      name: '',
      radiusM: DEFAULT_RADIUS_M,
      wifiNames: [],
      accessPoints: [],
      addressRanges: [],
      requireNetwork: false,
    },
    // A cached site may be old. Its newer copy fills the fields that have not been touched.
    values: site && siteFields.parse(site),
    resetOptions: { keepDirtyValues: true },
  });
}

export type SiteFormState = ReturnType<typeof useSiteForm>;

export type SiteListName = 'wifiNames' | 'accessPoints' | 'addressRanges';

/** Each entry is checked as it is added, since a list has no place for an error. */
export function useSiteList({ control }: SiteFormState, name: SiteListName) {
  const { field } = useController({ control, name });
  const values = field.value ?? [];
  const parseWith = (value: string) => siteFields.shape[name].safeParse([...values, value]);
  const problemWith = (value: string) => parseWith(value).error?.issues[0]?.message;
  return {
    values,
    problemWith,
    add(value: string) {
      const { data } = parseWith(value);
      if (data) field.onChange(uniq(data));
      else toast.error(problemWith(value) ?? '');
    },
    remove: (value: string) => field.onChange(without(values, value)),
  };
}
