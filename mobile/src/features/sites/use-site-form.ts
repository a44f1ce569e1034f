import { siteFields, type Site } from '@allone/domain/sites/contract';
import { useForm } from 'react-hook-form';

import { checkWith } from '@/platform/check-with';

const DEFAULT_RADIUS_M = 100;

export function useSiteForm(site?: Site) {
  return useForm({
    resolver: checkWith(siteFields),
    defaultValues: { name: '', radiusM: DEFAULT_RADIUS_M, wifiNames: [] },
    // A cached site may be old. Its newer copy fills the fields that have not been touched.
    values: site && siteFields.parse(site),
    resetOptions: { keepDirtyValues: true },
  });
}

export type SiteFormState = ReturnType<typeof useSiteForm>;
